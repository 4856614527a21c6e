from datetime import timedelta

from app.services.auth.phone_sign_in import delete_expired_codes
from app.services.auth.sessions import delete_expired_sessions
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(
        TaskName.DELETE_EXPIRED_CODES, delete_expired_codes, interval=timedelta(minutes=5)
    ),
    TaskDefinition(
        TaskName.DELETE_EXPIRED_SESSIONS, delete_expired_sessions, interval=timedelta(hours=1)
    ),
]
