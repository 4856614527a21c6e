from app.tasks import (
    accounts,
    auth,
    billing,
    moderation,
    notifications,
    photos,
    picks,
    translations,
)

TASKS = [
    *accounts.TASKS,
    *auth.TASKS,
    *billing.TASKS,
    *moderation.TASKS,
    *notifications.TASKS,
    *photos.TASKS,
    *picks.TASKS,
    *translations.TASKS,
]
