"""The account summary that the Home screen shows."""
