"""The Celery application, through which every process publishes tasks."""

import asyncio
import time
from collections import defaultdict
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from celery import Celery

from app.task_names import TaskName

DEFAULT_QUEUE = "default"
# Live chat has its own queue, so that a backlog of other tasks never delays it.
MESSAGES_QUEUE = "messages"
COALESCING_INTERVAL_SECONDS = 0.1


class TaskQueue:
    def __init__(self, redis_url: str, timeout_seconds: float) -> None:
        self.celery = Celery("same_moon", broker=redis_url, set_as_current=False)
        self.celery.conf.update(
            broker_connection_max_retries=None,
            broker_transport_options={
                # Pending work is a row, so redelivery is not needed. With it, a worker that holds
                # an unacknowledged task exits when Redis goes down (kombu 5.7).
                "ack_emulation": False,
                "max_retries": 0,
                "socket_connect_timeout": timeout_seconds,
                "socket_timeout": timeout_seconds,
            },
            task_default_queue=DEFAULT_QUEUE,
            task_ignore_result=True,
            task_publish_retry=False,
            task_queues={name: {"routing_key": name} for name in (MESSAGES_QUEUE, DEFAULT_QUEUE)},
            task_routes={TaskName.TRANSLATE_MESSAGES: {"queue": MESSAGES_QUEUE}},
            worker_enable_remote_control=False,
            worker_prefetch_multiplier=1,
        )
        # Publishing blocks. With its own threads, it never waits behind image processing.
        self._executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="task-queue")
        self._delayed_names: set[TaskName] = set()
        self._next_publish_times: dict[TaskName, float] = {}
        self._batches = defaultdict[TaskName, list[object]](list)

    async def enqueue_task(self, name: TaskName, arguments: dict[str, object]) -> None:
        """Publish a task. One without `arguments` is published at most once per interval.

        Such a task finds its work in the database, so one run serves every earlier request.
        """
        if arguments:
            await self._publish_task(name, arguments)
        elif name not in self._delayed_names:
            await self._wait_for_interval(name)
            await self._publish_task(name, arguments)

    async def enqueue_batch_item(self, name: TaskName, item: object) -> None:
        """Publish the items of one interval as a single task, in its `batch` argument."""
        self._batches[name].append(item)
        if name not in self._delayed_names:
            await self._wait_for_interval(name)
            await self._publish_task(name, {"batch": self._batches.pop(name)})

    async def _wait_for_interval(self, name: TaskName) -> None:
        self._delayed_names.add(name)
        try:
            await asyncio.sleep(self._next_publish_times.get(name, 0) - time.monotonic())
        finally:
            self._delayed_names.remove(name)
        self._next_publish_times[name] = time.monotonic() + COALESCING_INTERVAL_SECONDS

    async def _publish_task(self, name: TaskName, arguments: dict[str, object]) -> None:
        # `kwargsrepr` replaces the arguments in Celery's logs and monitoring events.
        send_task = partial(self.celery.send_task, name, kwargs=arguments, kwargsrepr="{...}")
        await asyncio.get_running_loop().run_in_executor(self._executor, send_task)

    def close(self) -> None:
        self._executor.shutdown()
        self.celery.close()
