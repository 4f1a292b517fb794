import { COUNTRY_CODE, formatPhoneNumber, normalizePhoneNumber } from '../../utils/phone';
import { buildSearchKey, createSearchMatcher } from '../../utils/search';

/** Keeps the contacts that have an Azerbaijani mobile, as `{ id, name, phones, searchKey }`. */
export function buildContactIndex(deviceContacts) {
  return deviceContacts.flatMap(({ id, name, numbers }) => {
    const phones = [...new Set(numbers.map(normalizePhoneNumber).filter(Boolean))];
    if (phones.length === 0) return [];
    const localNumbers = phones.map((phone) => phone.replace(COUNTRY_CODE, '0'));
    return {
      id,
      name: name.trim() || formatPhoneNumber(phones[0]),
      phones,
      searchKey: [buildSearchKey(name), ...phones, ...localNumbers].join(' '),
    };
  });
}

export function searchContacts(contactIndex, query) {
  const matchesQuery = createSearchMatcher(query);
  return contactIndex.filter((contact) => matchesQuery(contact.searchKey));
}
