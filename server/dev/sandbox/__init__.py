"""One Flask application that plays every provider, with a control page."""
