import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-contacts';
import { Linking } from 'react-native';

export const contacts = {
  /** Returns 'granted', 'limited' or 'denied'. It shows the system dialog on first use only. */
  async requestAccess() {
    const current = await getPermissionsAsync();
    const permission =
      current.status === 'undetermined' ? await requestPermissionsAsync() : current;
    if (!permission.granted) return 'denied';
    return permission.accessPrivileges === 'limited' ? 'limited' : 'granted';
  },

  /** Returns `{ id, name, numbers }` for each contact, by name. Numbers are as the user typed them. */
  async listContacts() {
    const details = await Contact.getAllDetails([ContactField.FULL_NAME, ContactField.PHONES], {
      sortOrder: ContactsSortOrder.GivenName,
    });
    return details.map(({ id, fullName, phones }) => ({
      id,
      name: fullName ?? '',
      numbers: (phones ?? []).map(({ number }) => number).filter(Boolean),
    }));
  },

  /** Lets the user share more contacts. Only iOS grants limited access. */
  extendAccess: () => Contact.presentAccessPicker(),

  openSettings: () => Linking.openSettings(),
};
