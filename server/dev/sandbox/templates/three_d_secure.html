<!doctype html>
<html lang="{{ language }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Qala Bank</title>
<style>
  * { box-sizing: border-box; }
  body { margin: 0; background: #fff; color: #14213d; font: 16px/1.4 system-ui, sans-serif; }
  header { display: flex; align-items: center; gap: 10px; padding: 16px 20px; border-bottom: 1px solid #e2e7f0; }
  header strong { flex: 1; font-size: 18px; }
  header span { color: #56627a; font-size: 13px; }
  main { max-width: 420px; margin: 0 auto; padding: 24px 20px; }
  h1 { margin: 0 0 6px; font-size: 22px; }
  p { margin: 0; color: #56627a; }
  dl { margin: 20px 0; padding: 4px 16px; border-radius: 10px; background: #f3f6fb; }
  dl div { display: flex; justify-content: space-between; padding: 10px 0; }
  dt { color: #56627a; }
  dd { margin: 0; font-weight: 600; }
  form { display: grid; gap: 10px; }
  button { height: 50px; border: 1px solid #1d4ed8; border-radius: 10px; background: #fff; color: #1d4ed8; font: 600 16px system-ui, sans-serif; }
  button[value="approve"] { background: #1d4ed8; color: #fff; }
</style>
</head>
<body>
<header>
  <svg width="28" height="28" viewBox="0 0 28 28" aria-hidden="true">
    <rect width="28" height="28" rx="7" fill="#1d4ed8"/>
    <path d="M7 21V7h3v3h2.5V7h3v3H18V7h3v14h-5v-4a2 2 0 0 0-4 0v4z" fill="#fff"/>
  </svg>
  <strong>Qala Bank</strong>
  <span>3-D Secure</span>
</header>
<main>
  <h1>{{ texts.title }}</h1>
  <p>{{ texts.hint }}</p>
  <dl>
    <div><dt>{{ texts.merchant }}</dt><dd>Zumrud</dd></div>
    <div><dt>{{ texts.amount }}</dt><dd>{{ amount }}</dd></div>
    <div><dt>{{ texts.card }}</dt><dd>{{ masked_pan }}</dd></div>
  </dl>
  <form method="post">
    <button name="decision" value="approve">{{ texts.approve }}</button>
    <button name="decision" value="decline">{{ texts.decline }}</button>
  </form>
</main>
</body>
</html>
