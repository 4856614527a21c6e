from app.services.notifications import send_notification
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(TaskName.SEND_NOTIFICATION, send_notification)]
