from flask.cli import AppGroup

commands = AppGroup("kyc", help="Manage identity verification.")
