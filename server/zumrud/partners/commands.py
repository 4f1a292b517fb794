from flask.cli import AppGroup

commands = AppGroup("partners", help="Manage the partner catalog.")
