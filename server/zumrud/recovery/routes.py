from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("recovery", __name__)
