"""Controls for agents."""
