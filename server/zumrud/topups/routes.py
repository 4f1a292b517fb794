from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("topups", __name__)
