{% extends "console/layout.html" %}
{% from "console/macros.html" import render_field, render_hidden_fields, render_holder_name %}

{% block title %}Ticket #{{ ticket.reference }}{% endblock %}

{% block content %}
<a class="back-link" href="{{ url_for('.show_queue') }}">‹ All tickets</a>
<div class="row" id="heading" data-live>
  <h1>{{ render_holder_name(ticket) }}</h1>
  {% if ticket.status != "closed" %}
  <form method="post" action="{{ url_for('.close_ticket', ticket_id=ticket.id) }}">
    <input type="hidden" name="csrf_token" value="{{ generate_csrf() }}">
    <input type="hidden" name="seen_message_count" value="{{ ticket.messages | length }}">
    <button class="secondary">Close ticket</button>
  </form>
  {% endif %}
</div>

<div class="ticket">
  <div class="stack">
    <section class="panel stack" id="thread" data-live>
      {% if ticket.session_state == "locked" %}
      <p class="notice warning">
        <strong>Unconfirmed holder.</strong>
        The sender has not entered the passcode. Share nothing about the account in this thread.
      </p>
      {% elif ticket.session_state == "onboarding" %}
      <p class="notice info">
        <strong>Signing up.</strong> The sender has passed the SMS code and has no passcode yet.
      </p>
      {% endif %}
      <div class="thread-viewport" tabindex="0">
        <ol class="thread" aria-label="Messages">
          {% for message in ticket.messages %}
          <li class="{{ message.sender }}">
            <p class="bubble">{{ message.text }}</p>
            <small>
              {% if message.agent_name %}{{ message.agent_name }} ·{% endif %}
              {{ message.created_at | format_local_time }}
              {% if message.session_state == "locked" %}· Sent without the passcode{% endif %}
              {% if message.read_at %}· Read{% endif %}
            </small>
          </li>
          {% endfor %}
        </ol>
      </div>
    </section>

    <form class="panel stack" method="post">
      {{ render_hidden_fields(form) }}
      {{ render_field(form.text, rows=3) }}
      <div class="row">
        <p class="muted">Write in {{ ticket.user.language | get_language_name }}. Never ask for a passcode, SMS code or CVV.</p>
        <button>Send reply</button>
      </div>
    </form>
  </div>

  {% include "console/ticket_details.html" %}
</div>
{% endblock %}
