pytest_plugins = [
    "tests.support.application",
    "tests.support.effects",
    "tests.support.external_services",
    "tests.support.members",
    "tests.support.sockets",
]
