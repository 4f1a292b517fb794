"""Cash terminals and cash top-ups."""
