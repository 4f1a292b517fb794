"""What the HTML pages share: the layout, the static files and the response headers."""
