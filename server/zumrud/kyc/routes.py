from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("kyc", __name__)
