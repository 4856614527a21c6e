from datetime import timedelta

from app.services.accounts.account_erasure import (
    enqueue_due_erasures,
    erase_account,
    purge_tombstones,
)
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [
    TaskDefinition(
        TaskName.ENQUEUE_DUE_ERASURES, enqueue_due_erasures, interval=timedelta(minutes=10)
    ),
    TaskDefinition(TaskName.ERASE_ACCOUNT, erase_account),
    TaskDefinition(TaskName.PURGE_TOMBSTONES, purge_tombstones, interval=timedelta(minutes=10)),
]
