from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("profile", __name__)
