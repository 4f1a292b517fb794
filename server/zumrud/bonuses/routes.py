from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("bonuses", __name__)
