{% extends "console/layout.html" %}
{% from "console/macros.html" import render_field, render_hidden_fields %}

{% block title %}Sign in{% endblock %}

{% block content %}
<form class="panel stack centered" method="post">
  <div>
    <h1>Support console</h1>
    <p class="muted">Sign in with your agent account.</p>
  </div>
  {{ render_hidden_fields(form) }}
  {{ render_field(form.email, autocomplete="username", autofocus=true) }}
  {{ render_field(form.password, autocomplete="current-password") }}
  <button>Sign in</button>
</form>
{% endblock %}
