"""Card purchases, as the processor reports them."""
