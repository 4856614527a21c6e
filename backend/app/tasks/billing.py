from datetime import timedelta

from app.services.billing.boosts import clear_ended_boosts
from app.services.billing.purchases import renew_subscription
from app.services.billing.subscriptions import expire_subscriptions
from app.task_names import TaskName
from app.tasks.definition import TaskDefinition

INTERVAL = timedelta(minutes=1)

TASKS = [
    TaskDefinition(TaskName.CLEAR_ENDED_BOOSTS, clear_ended_boosts, interval=INTERVAL),
    TaskDefinition(TaskName.EXPIRE_SUBSCRIPTIONS, expire_subscriptions, interval=INTERVAL),
    TaskDefinition(TaskName.RENEW_SUBSCRIPTION, renew_subscription),
]
