from uuid import UUID

from sqlalchemy import BigInteger, bindparam, func, select

from app.unit_of_work import UnitOfWork

_LOCK_PAIR = select(func.pg_advisory_xact_lock(bindparam("key", type_=BigInteger)))


async def lock_pair(uow: UnitOfWork, first_id: UUID, second_id: UUID) -> None:
    """Serialize the likes, passes and blocks between two members until the transaction ends.

    The lock is advisory because the rows that it protects may not exist yet. Acquire it before
    any row lock. The order of the ids does not matter.
    """
    key = (first_id.int ^ second_id.int) % 2**63
    await uow.session.execute(_LOCK_PAIR, {"key": key})
