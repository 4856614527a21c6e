"""The timeout that applies to every call to an external system."""

import asyncio
from collections.abc import Awaitable
from typing import TypeVar

from app.adapters import AdapterError
from app.unit_of_work import UnitOfWork

ResultT = TypeVar("ResultT")


async def call_adapter(uow: UnitOfWork, call: Awaitable[ResultT]) -> ResultT:
    """Await `call`. Exceeding `adapter_timeout_seconds` is an `AdapterError` like any failure."""
    timeout_seconds = uow.settings.adapter_timeout_seconds
    try:
        async with asyncio.timeout(timeout_seconds):
            return await call
    except TimeoutError as error:
        raise AdapterError(f"The call exceeded {timeout_seconds} seconds") from error
