"""Fills an empty development database with the demo members and their activity."""

from sqlalchemy import exists, select

from app.models import User
from app.unit_of_work import UnitOfWork
from dev.seed.activity import insert_like, insert_match
from dev.seed.content import ACTIVITY, MEMBERS
from dev.seed.members import insert_member
from dev.seed.moderation import insert_report, mark_last_photo_pending, submit_sample_selfie
from dev.seed.translations import cache_translations


async def seed_empty_database(uow: UnitOfWork) -> None:
    if await uow.session.scalar(select(exists(User))):
        return

    users = {key: await insert_member(uow, member) for key, member in MEMBERS.items()}
    for member in MEMBERS.values():
        await cache_translations(uow, member.distance_text, member.language)
    for like in ACTIVITY.likes:
        await insert_like(uow, users, like)
    for match in ACTIVITY.matches:
        await insert_match(uow, users, match)
    for key in ACTIVITY.pending_photos:
        await mark_last_photo_pending(uow, users[key])
    for key in ACTIVITY.pending_verifications:
        await submit_sample_selfie(uow, users[key], key)
    for report in ACTIVITY.reports:
        await insert_report(uow, users, report)
