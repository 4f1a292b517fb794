from flask.cli import AppGroup

commands = AppGroup("users", help="Manage users.")
