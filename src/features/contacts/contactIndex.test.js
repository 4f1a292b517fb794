import { buildContactIndex, searchContacts } from './contactIndex';

const buildContact = (name, ...numbers) => ({ id: name, name, numbers });

test('offers the two mobiles of a contact who also has a landline', () => {
  const contact = buildContact('İlham', '012 498 12 34', '(050) 123-45-67', '+994701234567');

  expect(buildContactIndex([contact])[0].phones).toEqual(['+994501234567', '+994701234567']);
});

test('lists a number once when two accounts store it in different spellings', () => {
  const contact = buildContact('Ana', '0501234567', '\u202a+994 50 123 45 67\u202c');

  expect(buildContactIndex([contact])[0].phones).toEqual(['+994501234567']);
});

test('leaves out a contact with no local mobile', () => {
  expect(buildContactIndex([buildContact('Office', '0124981234', '+79161234567')])).toEqual([]);
});

test('shows the number of a contact with no name', () => {
  expect(buildContactIndex([buildContact(' ', '0501234567')])[0].name).toBe('+994 50 123 45 67');
});

test.each(['Mammadov', 'memmedov', 'Мамедов', 'ILHAM', 'mam ilh', '050 123', '+99450123'])(
  'finds İlham Məmmədov by %s',
  (query) => {
    const index = buildContactIndex([
      buildContact('İlham Məmmədov', '0501234567'),
      buildContact('Nigar Əliyeva', '0557654321'),
    ]);

    expect(searchContacts(index, query).map(({ name }) => name)).toEqual(['İlham Məmmədov']);
  },
);
