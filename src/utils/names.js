/** Returns up to two initials, uppercased by Azerbaijani rules. */
export function getInitials(name) {
  const words = name.trim().split(/\s+/).slice(0, 2);
  const initials = words.map((word) => [...word][0] ?? '').join('');
  return initials.replace(/i/g, 'İ').toUpperCase();
}

/** Picks the same element of `values` for the same `name` every time. */
export function pickByName(values, name) {
  const hash = [...name].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) % 9973, 0);
  return values[hash % values.length];
}
