from app.tasks import accounts, auth, billing, moderation, notifications, photos, translations

TASKS = [
    *accounts.TASKS,
    *auth.TASKS,
    *billing.TASKS,
    *moderation.TASKS,
    *notifications.TASKS,
    *photos.TASKS,
    *translations.TASKS,
]
