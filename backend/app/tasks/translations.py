from datetime import timedelta

from app.services.translation.translation_jobs import translate_messages, translate_texts
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

# Requests enqueue both tasks at once. The schedule covers retries and the tasks that Redis lost.
RECOVERY_INTERVAL = timedelta(seconds=5)

TASKS = [
    TaskDefinition(TaskName.TRANSLATE_MESSAGES, translate_messages, interval=RECOVERY_INTERVAL),
    TaskDefinition(TaskName.TRANSLATE_TEXTS, translate_texts, interval=RECOVERY_INTERVAL),
]
