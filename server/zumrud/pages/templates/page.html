<!doctype html>
<html lang="{{ language or 'en' }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Zumrud</title>
  <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}">
  <link rel="stylesheet" href="{{ url_for('pages.static', filename='base.css') }}">
  {% block head %}{% endblock %}
</head>
<body>
  <header class="top-bar">
    <span class="brand">
      <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="28" height="28">
      zumrud
    </span>
    {% block navigation %}{% endblock %}
  </header>
  {% block main %}{% endblock %}
</body>
</html>
