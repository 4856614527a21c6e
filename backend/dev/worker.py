"""The development worker: the production tasks with fakes."""

from app.config import load_settings
from app.worker_factory import create_worker
from dev.fakes import create_fake_adapters
from dev.logs import configure_dev_logging
from dev.settings import DevSettings

configure_dev_logging()
settings = load_settings(DevSettings)
celery = create_worker(settings, create_fake_adapters(settings))
celery.conf.worker_hijack_root_logger = False
