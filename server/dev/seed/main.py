from dev.apps import DevApps
from dev.sandbox.agents import create_test_agent
from dev.seed.catalogs import import_catalogs
from dev.seed.demo import seed_demo_cardholder


def seed_database(apps: DevApps) -> None:
    import_catalogs(apps.api)
    with apps.api.app_context():
        create_test_agent()
    with apps.sandbox.app_context():
        seed_demo_cardholder()
