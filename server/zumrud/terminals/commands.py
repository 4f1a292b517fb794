from flask.cli import AppGroup

commands = AppGroup("terminals", help="Manage the terminal catalog.")
