{% extends "page.html" %}

{% block title %}{{ render_text(terms.TITLE) }}{% endblock %}

{% block navigation %}
<nav>
  {% for option in languages %}
  <a href="?language={{ option }}" hreflang="{{ option }}" {% if option == language %}aria-current="page"{% endif %}>{{ option | upper }}</a>
  {% endfor %}
</nav>
{% endblock %}

{% block main %}
<main class="narrow">
  <div>
    <h1>{{ render_text(terms.TITLE) }}</h1>
    <p class="muted">{{ render_text(terms.VERSION) }}</p>
  </div>
  {% for section in terms.SECTIONS %}
  <section class="panel">
    <h2>{{ render_text(section.heading) }}</h2>
    <dl class="details">
      {% for label, value in section.rows %}
      <div><dt>{{ render_text(label) }}</dt><dd>{{ render_text(value) }}</dd></div>
      {% endfor %}
    </dl>
    {% for paragraph in section.paragraphs %}
    <p class="paragraph {{ 'muted' if section.rows }}">{{ render_text(paragraph) }}</p>
    {% endfor %}
  </section>
  {% endfor %}
</main>
{% endblock %}
