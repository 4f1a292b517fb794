import httpx
from flask import Flask

# Importing a module registers its controls.
from dev.sandbox import (  # noqa: F401
    accounts,
    acquirer,
    agents,
    billers,
    bonuses,
    control_page,
    identity,
    mail,
    processor,
    purchases,
    sign_in,
    sms,
    terminals,
    three_d_secure,
)
from dev.seed import demo  # noqa: F401


def create_sandbox(api: Flask, http_client: httpx.Client) -> Flask:
    sandbox = Flask(__name__, static_folder=None)
    sandbox.extensions.update(api=api, settings=api.extensions["settings"], http_client=http_client)
    for module in (acquirer, billers, control_page, identity, processor, sms, three_d_secure):
        sandbox.register_blueprint(module.blueprint)
    return sandbox
