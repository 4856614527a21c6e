pytest_plugins = [
    "tests.support.application",
    "tests.support.effects",
    "tests.support.external_services",
    "tests.support.images",
    "tests.support.members",
    "tests.support.requests",
    "tests.support.moderation",
    "tests.support.sockets",
]
