from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("support", __name__)
