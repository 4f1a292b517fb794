from flask import Blueprint

blueprint = Blueprint("three_d_secure", __name__, url_prefix="/3ds", template_folder="templates")
