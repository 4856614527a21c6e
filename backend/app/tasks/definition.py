from collections.abc import Awaitable, Callable, Mapping
from datetime import timedelta

from pydantic import ConfigDict, validate_call

from app.runtime import Runtime
from app.task_names import TaskName
from app.unit_of_work import begin_unit_of_work


class TaskDefinition:
    """A task that calls `service(uow, **arguments)`. With an `interval`, beat schedules it."""

    def __init__(
        self,
        name: TaskName,
        service: Callable[..., Awaitable[object]],
        interval: timedelta | None = None,
    ) -> None:
        self.name = name
        self.interval = interval
        # Arguments arrive as JSON, and the service's annotations restore their types.
        self._service = validate_call(config=ConfigDict(arbitrary_types_allowed=True))(service)

    async def run(self, runtime: Runtime, arguments: Mapping[str, object]) -> None:
        async with begin_unit_of_work(runtime) as uow:
            await self._service(uow, **arguments)
