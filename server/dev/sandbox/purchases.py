"""Controls for purchases."""
