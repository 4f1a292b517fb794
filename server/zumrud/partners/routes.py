from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("partners", __name__)
