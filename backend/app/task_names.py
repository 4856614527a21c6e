"""The names are apart from `app.tasks`, so that a service enqueues a task without importing it."""

from enum import StrEnum, auto


class TaskName(StrEnum):
    DELETE_EXPIRED_CODES = auto()
    DELETE_EXPIRED_SESSIONS = auto()
    DELETE_SCHEDULED_FILES = auto()
    SEND_NOTIFICATION = auto()
    TRANSLATE_MESSAGES = auto()
    TRANSLATE_TEXTS = auto()
