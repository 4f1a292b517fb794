from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("purchases", __name__)
