"""Bill payments and mobile top-ups."""
