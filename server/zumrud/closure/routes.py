from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("closure", __name__)
