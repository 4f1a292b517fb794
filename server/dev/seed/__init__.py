"""Sample catalogs and cardholders for development."""
