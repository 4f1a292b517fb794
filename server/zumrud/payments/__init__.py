"""Bill payments and mobile top-ups, by hand and by autopay."""
