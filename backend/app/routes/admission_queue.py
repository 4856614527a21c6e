import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from app.errors import UnavailableError
from app.schemas.errors import ErrorCode


class AdmissionQueue:
    """Runs `concurrency` operations at a time, in order of arrival, and holds at most `capacity`.

    The connection pool's own queue is unbounded and lets a new request overtake a waiting one, so
    an overload there ends in timeouts instead of immediate refusals.
    """

    def __init__(self, *, concurrency: int, capacity: int) -> None:
        self._concurrency = asyncio.Semaphore(concurrency)
        self._capacity = asyncio.Semaphore(capacity)

    @asynccontextmanager
    async def admit_operation(self) -> AsyncIterator[None]:
        if self._capacity.locked():
            raise UnavailableError(ErrorCode.SERVICE_UNAVAILABLE, "The server is overloaded")
        async with self._capacity, self._concurrency:
            yield
