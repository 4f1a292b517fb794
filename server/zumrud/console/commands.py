from flask.cli import AppGroup

commands = AppGroup("agents", help="Manage support agents.")
