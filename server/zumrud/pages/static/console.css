button, .button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 24px;
  background: var(--brand);
  color: var(--neutral-900);
  font: 600 16px Onest, sans-serif;
  cursor: pointer;
}

button:hover, .button:hover { filter: brightness(0.95); }
button:active, .button:active { filter: brightness(0.88); }
.secondary { background: var(--border); color: var(--text); }

.top-bar button {
  min-height: 44px;
  margin-left: 12px;
  padding: 0 18px;
  background: var(--neutral-800);
  color: var(--on-dark);
  font-size: 14px;
}

.field { display: grid; gap: 6px; }
.field label { color: var(--muted); font-size: 14px; }

.field input, .field textarea {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--background);
  color: var(--text);
  font: inherit;
  resize: vertical;
}

.field [aria-invalid] { border-color: var(--danger); }
.field-error { color: var(--danger); font-size: 14px; }

.stack { display: grid; align-content: start; gap: 16px; }
.row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px; }
.centered { width: 100%; max-width: 420px; margin: 9vh auto 0; padding: 32px; }

.info { background: var(--info-soft); color: var(--info); }
.success, .answered { background: var(--accent-soft); color: var(--accent); }
.warning { background: var(--warning-soft); color: var(--warning); }
.danger { background: var(--danger-soft); color: var(--danger); }
.open { background: var(--info-soft); color: var(--info); }
.closed { background: var(--border); color: var(--text); }
.notice { padding: 12px 16px; border-radius: 16px; font-size: 14px; line-height: 19px; }
.badge { padding: 4px 10px; border-radius: 12px; font-size: 12px; font-weight: 600; line-height: 16px; white-space: nowrap; }

.tabs { display: flex; flex-wrap: wrap; gap: 8px; font-size: 14px; font-weight: 600; }
.tabs a { padding: 11px 18px; border-radius: 22px; background: var(--surface); }
.tabs a[aria-current] { background: var(--text); color: var(--surface); }
.tabs span { margin-left: 4px; opacity: 0.7; }

.queue { padding: 4px 0; list-style: none; overflow: hidden; }
.queue li + li { border-top: 1px solid var(--border); }
.queue a { display: flex; align-items: center; gap: 14px; padding: 14px 20px; }
.queue a:hover { background: var(--background); }
.queue .summary { display: grid; flex: 1; gap: 3px; min-width: 0; }
.queue .heading { display: flex; flex-wrap: wrap; align-items: center; gap: 2px 8px; }
.queue .preview { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.empty { display: grid; justify-items: center; gap: 8px; padding: 64px 20px; text-align: center; }

.avatar {
  display: grid;
  flex: 0 0 44px;
  place-items: center;
  height: 44px;
  border-radius: 22px;
  background: var(--accent-soft);
  color: var(--accent);
  font-weight: 600;
}

.ticket { display: grid; grid-template-columns: minmax(0, 1fr) 340px; gap: 16px; }
.ticket .details { font-size: 14px; }
.ticket .details dd { overflow-wrap: anywhere; }
.ticket .details dt { flex-shrink: 0; }
.back-link { justify-self: start; padding: 11px 0; margin: -16px 0 -12px; color: var(--accent); font-size: 14px; font-weight: 600; }

/* The reversed column keeps the newest message in view. */
.thread-viewport { display: flex; flex-direction: column-reverse; max-height: 52vh; overflow-y: auto; }
.thread { display: grid; gap: 12px; padding: 0; list-style: none; }
.thread li { display: grid; justify-items: start; gap: 4px; }
.thread li.agent { justify-items: end; }
.thread small { color: var(--muted); font-size: 12px; line-height: 16px; }

.bubble {
  max-width: 78%;
  padding: 10px 14px;
  border-radius: 20px 20px 20px 6px;
  background: var(--background);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.agent .bubble { border-radius: 20px 20px 6px; background: var(--brand); color: var(--neutral-900); }

@media (max-width: 820px) {
  .ticket { grid-template-columns: minmax(0, 1fr); }
}
