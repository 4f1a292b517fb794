from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("terminals", __name__)
