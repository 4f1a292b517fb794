<aside class="stack" id="details" data-live>
  <section class="panel">
    <div class="row">
      <h2>Ticket #{{ ticket.reference }}</h2>
      <span class="badge {{ ticket.status }}">{{ ticket.status | capitalize }}</span>
    </div>
    <dl class="details">
      {% if ticket.status == "open" %}
      <div><dt>Waiting</dt><dd>{{ ticket.status_changed_at | format_elapsed_time }}</dd></div>
      {% endif %}
      <div><dt>Opened</dt><dd>{{ ticket.created_at | format_local_time }}</dd></div>
      <div><dt>Phone</dt><dd>{{ ticket.user.phone | format_phone_number }}</dd></div>
    </dl>
  </section>

  {% if ticket.transaction %}
  <section class="panel">
    <h2>Attached transaction</h2>
    <dl class="details">
      <div><dt>Name</dt><dd>{{ ticket.transaction.counterparty }}</dd></div>
      <div><dt>Amount</dt><dd>{{ ticket.transaction.total_minor | format_amount }}</dd></div>
      <div><dt>Status</dt><dd>{{ ticket.transaction.status | capitalize }}</dd></div>
      <div><dt>Date</dt><dd>{{ ticket.transaction.created_at | format_local_time }}</dd></div>
      <div><dt>Reference</dt><dd>{{ ticket.transaction.reference }}</dd></div>
    </dl>
  </section>
  {% endif %}
</aside>
