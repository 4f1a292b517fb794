import { getDeviceSetting } from '../deviceSettings';

const SAMPLE_CONTACTS = [
  { name: 'Ana', numbers: ['055 555 01 42'] },
  { name: 'Elvin Quliyev', numbers: ['+994 51 555 01 08'] },
  { name: 'Günel Şirinova', numbers: ['(077) 555-01-36'] },
  { name: 'İlham Məmmədov', numbers: ['012 498 12 34', '050 555 01 61', '070 555 01 62'] },
  { name: 'Nigar Əliyeva', numbers: ['+994505550188'] },
  { name: 'Poliklinika', numbers: ['012 555 01 00'] },
  { name: 'Rəşad Hüseynov', numbers: ['070 555 01 77'] },
  { name: 'Xəyalə Cəfərova', numbers: ['099 555 01 19'] },
  { name: 'Сергей Иванов', numbers: ['+7 916 555 01 00', '+994 55 555 01 54'] },
];

/** Switches: `contactsAccess` ('granted', 'limited', 'denied') and `contacts` ({ name, numbers }). */
export const contacts = {
  requestAccess: async () => getDeviceSetting('contactsAccess', 'granted'),
  listContacts: async () =>
    getDeviceSetting('contacts', SAMPLE_CONTACTS).map((contact, index) => ({
      id: String(index),
      ...contact,
    })),
  extendAccess: async () => {},
  openSettings: async () => {},
};
