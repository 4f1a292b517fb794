from zumrud.partners import service  # noqa: F401
from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("partners", __name__)
