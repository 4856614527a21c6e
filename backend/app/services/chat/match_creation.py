"""Opens the conversation of two members who have liked each other."""

from collections.abc import Iterable

from app.models import Like, Match, MatchParticipant, User
from app.schemas.events import MatchNewEvent
from app.schemas.match import MatchSummary
from app.services.chat.matches import find_match_summary
from app.services.chat.message_store import append_message
from app.services.notifications import NotificationKind, enqueue_notification
from app.unit_of_work import UnitOfWork


async def create_match(
    uow: UnitOfWork, first: User, second: User, likes: Iterable[Like]
) -> MatchSummary | None:
    """Create the match that the like of `first` completes. The caller must hold the pair's lock.

    Return the summary for `first`, or None if `second` has been hidden in the meantime.
    """
    match = Match()
    uow.session.add(match)
    await uow.session.flush()
    uow.session.add_all(
        MatchParticipant(
            match_id=match.id,
            user_id=user.id,
            partner_id=partner.id,
            last_activity_at=match.created_at,
        )
        for user, partner in ((first, second), (second, first))
    )
    for like in sorted(likes, key=lambda like: like.created_at):
        if like.comment and like.comment_language:
            await append_message(
                uow,
                match.id,
                sender_id=like.from_user_id,
                text=like.comment,
                language=like.comment_language,
            )

    summaries = {}
    # A summary locks translation rows of its viewer's language, and those are locked in key order.
    for viewer in sorted((first, second), key=lambda user: user.language):
        partner = second if viewer is first else first
        if summary := await find_match_summary(uow, viewer, partner.id):
            summaries[viewer.id] = summary
            uow.emit_event(viewer.id, MatchNewEvent.model_validate(summary))

    enqueue_notification(uow, NotificationKind.MATCH, second.id, first.id, match.id)
    return summaries.get(first.id)
