from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("transfers", __name__)
