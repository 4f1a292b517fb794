from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("payees", __name__)
