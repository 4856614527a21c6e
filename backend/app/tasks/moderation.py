from datetime import timedelta

from app.services.safety.report_evidence import erase_expired_evidence
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(
        TaskName.ERASE_EXPIRED_EVIDENCE, erase_expired_evidence, interval=timedelta(minutes=10)
    ),
]
