import { html } from './html';

test('escapes text in content and attributes', () => {
  const text = `<b a="1" b='2'>&`;

  expect(String(html`${text}`)).toBe('&lt;b a=&quot;1&quot; b=&#39;2&#39;&gt;&amp;');
});

test('keeps the markup of nested templates and escapes their text once', () => {
  const items = ['a&b', 'c'].map((text) => html`<i>${text}</i>`);

  expect(String(html`${items}`)).toBe('<i>a&amp;b</i><i>c</i>');
});

test.each([
  [false, ''],
  [null, ''],
  [undefined, ''],
  [0, '0'],
])('renders %s as "%s"', (value, expectedText) => {
  expect(String(html`${value}`)).toBe(expectedText);
});
