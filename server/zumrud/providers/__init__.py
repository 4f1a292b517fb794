"""One client class per outside system."""
