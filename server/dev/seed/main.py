from dev.apps import DevApps
from dev.cardholders import create_cardholder


def seed_database(apps: DevApps) -> None:
    create_cardholder("+994505550123", balance_minor=128_450)
