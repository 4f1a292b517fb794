@font-face {
  font-family: Onest;
  font-weight: 400;
  src: url('Onest_400Regular.ttf');
}

@font-face {
  font-family: Onest;
  font-weight: 600;
  src: url('Onest_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  --brand: #7ee081;
  --neutral-900: #151c23;
  --neutral-800: #232d38;
  --on-dark: #f2f5f4;
  --on-dark-muted: #9aa7b2;
  --background: light-dark(#f2f4f3, #0d1217);
  --surface: light-dark(#ffffff, #1a222b);
  --border: light-dark(#e3e7e6, #29333e);
  --text: light-dark(#151c23, #f2f5f4);
  --muted: light-dark(#5c6873, #9aa7b2);
  --accent: light-dark(#157a3c, #7ee081);
  --accent-soft: light-dark(#e2f6e4, #1b3526);
  --danger: light-dark(#c22f2a, #ff8a80);
  --danger-soft: light-dark(#fdecea, #3a1f1f);
  --warning: light-dark(#8f5400, #ffc266);
  --warning-soft: light-dark(#fff1d6, #3a2d14);
  --info: light-dark(#1f5fd6, #8ab4ff);
  --info-soft: light-dark(#e6eefd, #1a2a47);
}

* { box-sizing: border-box; margin: 0; }
body { background: var(--background); color: var(--text); font: 16px/22px Onest, sans-serif; }
h1 { font-size: 28px; font-weight: 600; line-height: 34px; letter-spacing: -0.4px; }
h2 { font-size: 18px; font-weight: 600; line-height: 24px; }
a { color: inherit; text-decoration: none; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

main { display: grid; gap: 16px; max-width: 1120px; margin: 0 auto; padding: 28px 16px; }
main > * { min-width: 0; }
main.narrow { max-width: 680px; }

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0 12px;
  min-height: 64px;
  padding: 0 max(16px, (100% - 1088px) / 2);
  background: var(--neutral-900);
  color: var(--on-dark);
}

.top-bar nav { display: flex; align-items: center; gap: 4px; font-size: 14px; }
.top-bar nav > * { color: var(--on-dark-muted); }
.top-bar nav a { padding: 11px 14px; border-radius: 22px; }
.top-bar nav a[aria-current] { background: var(--neutral-800); color: var(--brand); }

.brand { display: flex; align-items: center; gap: 8px; font-size: 20px; font-weight: 600; }
.panel { padding: 20px; border-radius: 20px; background: var(--surface); }
.muted { color: var(--muted); font-size: 14px; line-height: 19px; }
.paragraph { margin-top: 12px; }

.details > div { display: flex; justify-content: space-between; gap: 16px; padding: 12px 0; }
.details > div + div { border-top: 1px solid var(--border); }
.details > div:last-child { padding-bottom: 0; }
.details dt { color: var(--muted); }
.details dd { font-weight: 600; text-align: right; }
