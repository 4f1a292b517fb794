from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("billers", __name__)
