const CYRILLIC_LETTERS = 'абвгдезиклмнопрстуфхцчшщыэжәҹҝғһөүј';
const LATIN_LETTERS = 'abvgdeziklmnoprstufxscssiecacgghouy';
const LATIN_BY_CYRILLIC = {
  ...Object.fromEntries(
    [...CYRILLIC_LETTERS].map((letter, index) => [letter, LATIN_LETTERS[index]]),
  ),
  ю: 'yu',
  я: 'ya',
  ъ: '',
  ь: '',
};
// Applied in order. Each letter that people spell in several ways maps to one letter.
const EQUIVALENT_SPELLINGS = [
  [/[əe]/g, 'a'],
  [/[ıy]/g, 'i'],
  [/dc|dzh|zh|ch|j/g, 'c'],
  [/sh/g, 's'],
  [/kh|x/g, 'h'],
  [/gh|q/g, 'g'],
  [/w/g, 'v'],
  [/[^a-z0-9]+/g, ' '],
  [/([a-z])\1+/g, '$1'],
];

/** Returns the key of `text`. A query matches when its key is a substring of this one. */
export function buildSearchKey(text) {
  const latinText = text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[\u0400-\u04ff]/g, (letter) => LATIN_BY_CYRILLIC[letter] ?? letter);
  return EQUIVALENT_SPELLINGS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    latinText,
  ).trim();
}

/** Returns a function that tells whether a search key has every word of `query`. */
export function createSearchMatcher(query) {
  const words = buildSearchKey(query).split(' ');
  const isUnsearchable = words[0] === '' && query.trim() !== '';
  return (searchKey) => !isUnsearchable && words.every((word) => searchKey.includes(word));
}
