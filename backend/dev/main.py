"""The development API: the production application with fakes and the `/dev` routes."""

from fastapi.staticfiles import StaticFiles

from app.config import load_settings
from app.factory import create_app
from dev.fakes import create_fake_adapters
from dev.logs import configure_dev_logging
from dev.routes import router
from dev.seed.photos import DEMO_PHOTO_DIRECTORY
from dev.settings import DevSettings

configure_dev_logging()
settings = load_settings(DevSettings)
app = create_app(settings, create_fake_adapters(settings))
app.include_router(router)
app.mount("/dev/photos", StaticFiles(directory=DEMO_PHOTO_DIRECTORY))
