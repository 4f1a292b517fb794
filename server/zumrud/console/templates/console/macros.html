{% macro render_field(field) %}
<div class="field">
  {{ field.label }}
  {% if field.errors %}
  {{ field(aria_invalid="true", aria_describedby=field.id ~ "-error", **kwargs) }}
  <p class="field-error" id="{{ field.id }}-error" role="alert">{{ field.errors[0] }}</p>
  {% else %}
  {{ field(**kwargs) }}
  {% endif %}
</div>
{% endmacro %}

{% macro render_hidden_fields(form) %}
{{ form.hidden_tag() }}
{% if form.csrf_token.errors %}
<p class="notice danger" role="alert">The page had expired. Send the form again.</p>
{% endif %}
{% endmacro %}

{% macro render_holder_name(ticket) %}{{ ticket.user.masked_name or "New user" }}{% endmacro %}

{% macro render_holder_badge(ticket) %}
{% if ticket.session_state == "locked" %}
<span class="badge warning">Unconfirmed holder</span>
{% elif ticket.session_state == "onboarding" %}
<span class="badge closed">Signing up</span>
{% endif %}
{% endmacro %}
