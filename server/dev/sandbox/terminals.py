"""Controls for terminals."""
