"""The names are apart from `app.tasks`, so that a service enqueues a task without importing it."""

from enum import StrEnum, auto


class TaskName(StrEnum):
    CLEAR_ENDED_BOOSTS = auto()
    DELETE_EXPIRED_CODES = auto()
    DELETE_EXPIRED_SESSIONS = auto()
    DELETE_SCHEDULED_FILES = auto()
    ENQUEUE_DUE_ERASURES = auto()
    ERASE_ACCOUNT = auto()
    ERASE_EXPIRED_EVIDENCE = auto()
    EXPIRE_SUBSCRIPTIONS = auto()
    MATCH_FACES = auto()
    PURGE_TOMBSTONES = auto()
    RECHECK_PHOTO = auto()
    RENEW_SUBSCRIPTION = auto()
    RETRY_FACE_MATCHES = auto()
    RETRY_PHOTO_CHECKS = auto()
    SEND_NOTIFICATIONS = auto()
    TRANSLATE_MESSAGES = auto()
    TRANSLATE_TEXTS = auto()
