"""Controls for bonuses."""
