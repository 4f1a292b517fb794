from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("payments", __name__)
