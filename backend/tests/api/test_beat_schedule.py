from datetime import timedelta

import pytest

from app.task_names import TaskName
from app.worker_factory import create_worker


@pytest.fixture(scope="module")
def beat_schedule(app, settings):
    return create_worker(settings, app.state.runtime.adapters).conf.beat_schedule


@pytest.mark.parametrize(
    ("task_name", "max_interval"),
    [
        (TaskName.TRANSLATE_MESSAGES, timedelta(seconds=30)),
        (TaskName.TRANSLATE_TEXTS, timedelta(seconds=30)),
        (TaskName.CLEAR_ENDED_BOOSTS, timedelta(minutes=1)),
        (TaskName.EXPIRE_SUBSCRIPTIONS, timedelta(minutes=1)),
        (TaskName.RETRY_PHOTO_CHECKS, timedelta(minutes=1)),
        (TaskName.RETRY_FACE_MATCHES, timedelta(minutes=1)),
        (TaskName.DELETE_SCHEDULED_FILES, timedelta(hours=1)),
        (TaskName.DELETE_EXPIRED_CODES, timedelta(hours=1)),
        (TaskName.DELETE_EXPIRED_SESSIONS, timedelta(hours=1)),
        (TaskName.ENQUEUE_DUE_ERASURES, timedelta(hours=1)),
        (TaskName.PURGE_TOMBSTONES, timedelta(hours=1)),
        (TaskName.ERASE_EXPIRED_EVIDENCE, timedelta(hours=1)),
    ],
    ids=str,
)
def test_periodic_task_is_scheduled(beat_schedule, task_name, max_interval):
    assert beat_schedule[task_name.value]["schedule"] <= max_interval
