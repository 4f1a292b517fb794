"""The biller catalog and amount-due lookups."""
