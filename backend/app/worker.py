"""The production worker and scheduler: `celery --app app.worker worker`, and `beat`."""

from celery.signals import setup_logging

from app.adapters.production import create_production_adapters
from app.config import ProductionSettings, load_settings
from app.logs import configure_logging
from app.worker_factory import create_worker

settings = load_settings(ProductionSettings)
app = create_worker(settings, create_production_adapters(settings))


@setup_logging.connect
def replace_celery_logging(**_: object) -> None:
    configure_logging(settings.log_level)
