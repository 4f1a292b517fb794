<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Zumrud sandbox</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; display: flex; min-height: 100vh; background: #f2f4f3; color: #151c23; font: 15px/1.45 system-ui, sans-serif; }
  nav { flex: 0 0 220px; padding: 24px 16px; background: #151c23; }
  nav strong { display: block; margin: 0 12px 20px; color: #7ee081; font-size: 18px; }
  nav a { display: block; padding: 10px 12px; border-radius: 12px; color: #c9d2d9; text-decoration: none; }
  nav a[aria-current] { background: #232d38; color: #7ee081; }
  main { flex: 1; min-width: 0; max-width: 1080px; padding: 12px 32px 32px; }
  section { margin-bottom: 16px; padding: 20px; border-radius: 20px; background: #fff; overflow-x: auto; }
  h2 { margin: 0 0 4px; font-size: 17px; }
  p { margin: 0 0 12px; color: #5c6873; }
  form { display: flex; flex-wrap: wrap; gap: 12px; align-items: end; }
  label { display: grid; gap: 4px; color: #5c6873; font-size: 12px; }
  input, select { width: 170px; height: 40px; padding: 0 12px; border: 1px solid #c9d2d9; border-radius: 12px; background: #fff; font: 14px system-ui; }
  button { height: 40px; padding: 0 24px; border: 0; border-radius: 20px; background: #7ee081; font: 600 14px system-ui; cursor: pointer; }
  output { flex-basis: 100%; font: 13px ui-monospace, monospace; overflow-wrap: anywhere; }
  table { width: 100%; border-collapse: collapse; font-size: 14px; }
  th, td { padding: 8px 12px 8px 0; border-top: 1px solid #e3e7e6; text-align: left; vertical-align: top; }
  th { border: 0; color: #5c6873; font-size: 12px; font-weight: 500; }
  .fault { padding: 12px 20px; border-radius: 16px; background: #fff1d6; color: #8f5400; }
</style>
</head>
<body>
<nav>
  <strong>zumrud sandbox</strong>
  {% for section in sections %}
  <a href="?section={{ section | urlencode }}" {% if section == current_section %}aria-current="page"{% endif %}>{{ section }}</a>
  {% endfor %}
</nav>
<main>
  <h1>{{ current_section }}</h1>
  {% for fault in faults %}<p class="fault">Active fault: {{ fault.target }}, {{ fault.mode }}</p>{% endfor %}
  {% for control in controls %}
  <section>
    <h2>{{ control.name | replace("_", " ") | capitalize }}</h2>
    <p>{{ control.description }}</p>
    <form data-url="/control/{{ control.name }}">
      {% for field in control.fields %}
      <label>{{ field.name }}
        {% if field.choices %}
        <select name="{{ field.name }}">
          {% for choice in field.choices %}<option {% if choice == field.default %}selected{% endif %}>{{ choice }}</option>{% endfor %}
        </select>
        {% else %}<input name="{{ field.name }}" value="{{ field.default }}">{% endif %}
      </label>
      {% endfor %}
      <button>Run</button>
      <output></output>
    </form>
  </section>
  {% endfor %}
  {% for table in tables %}
  <section>
    <h2>{{ table.collection.name | replace("_", " ") | capitalize }}</h2>
    <table>
      <tr>{% for column in table.columns %}<th>{{ column }}</th>{% endfor %}</tr>
      {% for record in table.collection.find()[:20] %}
      <tr>{% for column in table.columns %}<td>{{ record.get(column) or "" }}</td>{% endfor %}</tr>
      {% else %}
      <tr><td colspan="{{ table.columns | length }}">No records yet.</td></tr>
      {% endfor %}
    </table>
  </section>
  {% endfor %}
</main>
<script>
  document.addEventListener('submit', async (event) => {
    event.preventDefault();
    const form = event.target;
    const filledEntries = [...new FormData(form)].filter(([, value]) => value !== '');
    const response = await fetch(form.dataset.url, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(Object.fromEntries(filledEntries)),
    });
    const text = (await response.text()).trim();
    form.querySelector('output').textContent = text === 'null' ? 'Done.' : text;
  });
</script>
</body>
</html>
