"""Sessions, and the blueprint class that authenticates every API route."""
