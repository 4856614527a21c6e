import logging


def configure_dev_logging() -> None:
    """Log the fakes' output, and warnings and errors with their full messages."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    logging.getLogger("dev").setLevel(logging.INFO)
