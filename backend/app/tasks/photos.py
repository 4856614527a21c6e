from datetime import timedelta

from app.services.photos.check_retries import (
    FIRST_RETRY_DELAY,
    retry_face_matches,
    retry_photo_checks,
)
from app.services.photos.photo_moderation import recheck_photo
from app.services.photos.storage import delete_scheduled_files
from app.services.photos.verification import match_faces
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(TaskName.RECHECK_PHOTO, recheck_photo),
    TaskDefinition(TaskName.RETRY_PHOTO_CHECKS, retry_photo_checks, interval=FIRST_RETRY_DELAY),
    TaskDefinition(TaskName.MATCH_FACES, match_faces),
    TaskDefinition(TaskName.RETRY_FACE_MATCHES, retry_face_matches, interval=FIRST_RETRY_DELAY),
    TaskDefinition(
        TaskName.DELETE_SCHEDULED_FILES, delete_scheduled_files, interval=timedelta(minutes=1)
    ),
]
