{% extends "page.html" %}

{% block head %}
<link rel="stylesheet" href="{{ url_for('pages.static', filename='console.css') }}">
<script src="{{ url_for('pages.static', filename='console.js') }}" defer></script>
{% endblock %}

{% block navigation %}
{% if current_user.is_authenticated %}
<nav>
  <span>{{ current_user.name }}</span>
  <form method="post" action="{{ url_for('console.auth.sign_out') }}">
    <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
    <button>Sign out</button>
  </form>
</nav>
{% endif %}
{% endblock %}

{% block main %}
<main>
  <p class="notice warning" id="stale-notice" role="alert" hidden>
    This page has stopped updating. Copy your reply, if you have one, and reload.
  </p>
  {% for tone, text in get_flashed_messages(with_categories=true) %}
  <p class="notice {{ tone }}" role="status">{{ text }}</p>
  {% endfor %}
  {% block content %}{% endblock %}
</main>
{% endblock %}
