{% extends "console/layout.html" %}
{% set heading, explanation = {
  404: ("Ticket not found", "The link is wrong, or the user has closed their account."),
  413: ("The text is too long", "Go back and shorten it."),
  429: ("Too many attempts", "Wait 15 minutes, then sign in again."),
}.get(status, ("The page had expired", "Nothing was changed. Open the queue and try again.")) %}

{% block title %}{{ heading }}{% endblock %}

{% block content %}
<section class="panel stack centered">
  <h1>{{ heading }}</h1>
  <p class="muted">{{ explanation }}</p>
  <a class="button" href="{{ url_for('console.tickets.show_queue') }}">Back to the console</a>
</section>
{% endblock %}
