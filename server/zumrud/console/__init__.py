"""The support agents' web console."""
