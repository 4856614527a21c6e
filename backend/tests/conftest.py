# A module precedes those that import it, because pytest must load it first.
pytest_plugins = [
    "tests.support.application",
    "tests.support.requests",
    "tests.support.chat",
    "tests.support.effects",
    "tests.support.external_services",
    "tests.support.images",
    "tests.support.members",
    "tests.support.moderation",
    "tests.support.sockets",
]
