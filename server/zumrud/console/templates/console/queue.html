{% extends "console/layout.html" %}
{% from "console/macros.html" import render_holder_badge, render_holder_name %}

{% block title %}Tickets{% endblock %}

{% block content %}
<h1>Tickets</h1>
<div class="stack" id="queue" data-live>
  <nav class="tabs" aria-label="Status">
    {% for status, ticket_count in ticket_counts.items() %}
    <a href="{{ url_for('.show_queue', status=status) }}" {% if status == current_status %}aria-current="page"{% endif %}>
      {{ status | capitalize }} <span>{{ ticket_count }}</span>
    </a>
    {% endfor %}
  </nav>

  {% if page.items %}
  <ul class="panel queue">
    {% for ticket in page %}
    <li>
      <a href="{{ url_for('.show_ticket', ticket_id=ticket.id) }}">
        <span class="avatar" aria-hidden="true">{{ render_holder_name(ticket) | striptags | first }}</span>
        <span class="summary">
          <span class="heading">
            <strong>{{ render_holder_name(ticket) }}</strong>
            <span class="muted">#{{ ticket.reference }} · {{ ticket.user.language | get_language_name }}</span>
            {{ render_holder_badge(ticket) }}
            {% if ticket.transaction_id %}<span class="badge success">Transaction</span>{% endif %}
          </span>
          <span class="muted preview">{{ ticket.preview }}</span>
        </span>
        {% if ticket.status == "open" %}
        <span class="badge {{ 'danger' if ticket.status_changed_at | is_long_wait else 'info' }}">
          Waiting {{ ticket.status_changed_at | format_elapsed_time }}
        </span>
        {% else %}
        <span class="muted">{{ ticket.status_changed_at | format_local_time }}</span>
        {% endif %}
      </a>
    </li>
    {% endfor %}
  </ul>
  {% else %}
  <section class="panel empty">
    <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="56" height="56">
    <h2>No {{ 'more' if page.has_prev }} {{ current_status }} tickets</h2>
    <p class="muted">This list updates by itself.</p>
  </section>
  {% endif %}

  {% if page.has_prev or page.has_next %}
  <nav class="tabs" aria-label="Pages">
    {% if page.has_prev %}<a href="{{ url_for('.show_queue', status=current_status, page=page.prev_num) }}">Previous page</a>{% endif %}
    {% if page.has_next %}<a href="{{ url_for('.show_queue', status=current_status, page=page.next_num) }}">Next page</a>{% endif %}
  </nav>
  {% endif %}
</div>
{% endblock %}
