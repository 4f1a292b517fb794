from zumrud.sessions.blueprint import ApiBlueprint

blueprint = ApiBlueprint("saved_cards", __name__)
