"""The worker factory, which the production and development entry points share."""

import asyncio
import logging
import time
from contextvars import copy_context

from celery import Celery

from app.adapters import Adapters
from app.config import Settings
from app.logs import assign_request_id
from app.runtime import Runtime, create_runtime
from app.tasks import TASKS
from app.tasks.definition import TaskDefinition

logger = logging.getLogger(__name__)

# Pooled connections belong to one event loop, so all tasks of a process share it. The loop is
# created on first use, after the fork. This requires the prefork or solo pool.
_runner = asyncio.Runner()


def _register_task(runtime: Runtime, definition: TaskDefinition) -> None:
    @runtime.task_queue.celery.task(name=definition.name.value, shared=False)
    def run_task(**arguments: object) -> None:
        assign_request_id()
        start_time = time.perf_counter()
        try:
            _runner.run(definition.run(runtime, arguments), context=copy_context())
        except Exception:
            # Celery would log the exception's message, which can quote user data.
            logger.exception("Task %s failed", definition.name)
        else:
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("Task %s %.1f ms", definition.name, duration_ms)


def create_worker(settings: Settings, adapters: Adapters) -> Celery:
    runtime = create_runtime(settings, adapters, pre_ping=True)
    for definition in TASKS:
        _register_task(runtime, definition)
    celery = runtime.task_queue.celery
    celery.conf.beat_schedule = {
        definition.name.value: {"task": definition.name.value, "schedule": definition.interval}
        for definition in TASKS
        if definition.interval is not None
    }
    return celery
