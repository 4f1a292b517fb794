"""Creates the development database if it is missing, migrates it, and seeds it once."""

from sqlalchemy import select

from dev.apps import create_in_process_apps, prepare_database
from dev.seed.main import seed_database
from dev.settings import DevEnvironment
from zumrud.database import db
from zumrud.users.models import User


def main() -> None:
    environment = DevEnvironment()
    apps = create_in_process_apps(environment)
    prepare_database(environment, apps.api)
    with apps.api.app_context():
        if db.session.scalar(select(User).limit(1)) is None:
            print("Seeding the development database")
            seed_database(apps)


if __name__ == "__main__":
    main()
