from flask.cli import AppGroup

commands = AppGroup("billers", help="Manage the biller catalog.")
