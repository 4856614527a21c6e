from app.services.notifications import send_notifications
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

TASKS = [TaskDefinition(TaskName.SEND_NOTIFICATIONS, send_notifications)]
