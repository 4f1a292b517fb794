"""Registers every domain's routes and commands."""

from flask import Flask
from flask_smorest import Api

from zumrud.account import routes as account_routes
from zumrud.auth import routes as auth_routes
from zumrud.billers import commands as billers_commands
from zumrud.billers import routes as billers_routes
from zumrud.bonuses import routes as bonuses_routes
from zumrud.cards import routes as cards_routes
from zumrud.closure import routes as closure_routes
from zumrud.console import commands as console_commands
from zumrud.errors import ErrorSchema
from zumrud.health import routes as health_routes
from zumrud.history import routes as history_routes
from zumrud.kyc import commands as kyc_commands
from zumrud.kyc import routes as kyc_routes
from zumrud.notifications import routes as notifications_routes
from zumrud.partners import commands as partners_commands
from zumrud.partners import routes as partners_routes
from zumrud.payees import routes as payees_routes
from zumrud.payments import routes as payments_routes
from zumrud.phone_change import commands as phone_change_commands
from zumrud.profile import routes as profile_routes
from zumrud.purchases import routes as purchases_routes
from zumrud.reconciliation import commands as reconciliation_commands
from zumrud.recovery import routes as recovery_routes
from zumrud.saved_cards import routes as saved_cards_routes
from zumrud.support import routes as support_routes
from zumrud.terminals import commands as terminals_commands
from zumrud.terminals import routes as terminals_routes
from zumrud.topups import routes as topups_routes
from zumrud.transfers import routes as transfers_routes

BLUEPRINTS = [
    account_routes.blueprint,
    auth_routes.blueprint,
    billers_routes.blueprint,
    bonuses_routes.blueprint,
    cards_routes.blueprint,
    closure_routes.blueprint,
    health_routes.blueprint,
    history_routes.blueprint,
    kyc_routes.blueprint,
    notifications_routes.blueprint,
    partners_routes.blueprint,
    payees_routes.blueprint,
    payments_routes.blueprint,
    profile_routes.blueprint,
    purchases_routes.blueprint,
    recovery_routes.blueprint,
    saved_cards_routes.blueprint,
    support_routes.blueprint,
    terminals_routes.blueprint,
    topups_routes.blueprint,
    transfers_routes.blueprint,
]
COMMAND_GROUPS = [
    billers_commands.commands,
    console_commands.commands,
    kyc_commands.commands,
    partners_commands.commands,
    phone_change_commands.commands,
    reconciliation_commands.commands,
    terminals_commands.commands,
]


class ZumrudApi(Api):  # type: ignore[misc]
    ERROR_SCHEMA = ErrorSchema


def register_api(app: Flask) -> None:
    app.config.update(API_TITLE="Zumrud API", API_VERSION="1.0.0", OPENAPI_VERSION="3.1.0")
    api = ZumrudApi(app)
    api.spec.components.security_scheme("session", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)


def register_commands(app: Flask) -> None:
    for command_group in COMMAND_GROUPS:
        app.cli.add_command(command_group)
