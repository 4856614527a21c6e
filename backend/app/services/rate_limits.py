"""Rate limits, counted in Redis so that all API processes share them."""

import ipaddress
import logging
import math
from functools import cache
from http import HTTPStatus

import limits
from redis import RedisError

from app.clock import get_now
from app.errors import ApiError
from app.schemas.errors import ErrorCode
from app.unit_of_work import UnitOfWork

logger = logging.getLogger(__name__)

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

_parse_rate_limit = cache(limits.parse_many)


def get_address_key(host: str) -> str:
    """Return the key under which `host` is counted. One IPv6 subscriber holds a whole /64."""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    network = ipaddress.IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(address.ipv4_mapped or network)


async def enforce_rate_limit(
    uow: UnitOfWork, rate_limit: str, action: str, subject: object, *, fail_open: bool = True
) -> None:
    """Count one `action` of `subject`, and refuse it with a 429 past `rate_limit`.

    With `fail_open`, the action is allowed while Redis is unreachable.
    """
    limiter = uow.runtime.rate_limiter
    try:
        for limit in _parse_rate_limit(rate_limit):
            if await limiter.hit(limit, action, str(subject)):
                continue
            window = await limiter.get_window_stats(limit, action, str(subject))
            raise ApiError(
                HTTPStatus.TOO_MANY_REQUESTS,
                ErrorCode.RATE_LIMITED,
                f"The {action} rate limit of {limit} is exceeded",
                retry_after_seconds=max(1, math.ceil(window.reset_time - get_now().timestamp())),
            )
    except RedisError:
        if not fail_open:
            raise
        logger.warning("Redis is unreachable, so the %s rate limit is not enforced", action)
