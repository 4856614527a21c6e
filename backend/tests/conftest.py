pytest_plugins = [
    "tests.support.application",
    "tests.support.effects",
    "tests.support.members",
    "tests.support.sockets",
]
