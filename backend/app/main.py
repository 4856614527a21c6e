"""The production API: `python -m app.main`."""

from app.adapters.production import create_production_adapters
from app.config import ProductionSettings, load_settings
from app.factory import create_app
from app.http_server import run_http_server
from app.logs import configure_logging

settings = load_settings(ProductionSettings)
configure_logging(settings.log_level)
app = create_app(settings, create_production_adapters(settings))

if __name__ == "__main__":
    run_http_server("app.main:app", settings)
