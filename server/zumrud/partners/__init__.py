"""Partner merchants and their branches."""
