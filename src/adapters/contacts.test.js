import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';

import { contacts } from './contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn() },
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: true, accessPrivileges: 'limited' }, 'limited'],
  [{ granted: false }, 'denied'],
])('maps the first answer %j to %s', async (permission, expectedAccess) => {
  getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false });
  requestPermissionsAsync.mockResolvedValue(permission);

  expect(await contacts.requestAccess()).toBe(expectedAccess);
});

test('does not ask again after a denial', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });

  await contacts.requestAccess();

  expect(requestPermissionsAsync).not.toHaveBeenCalled();
});

test('reads a contact that has no name and an empty phone entry', async () => {
  Contact.getAllDetails.mockResolvedValue([
    { id: '1', fullName: null, phones: [{ number: '050 123 45 67' }, {}] },
  ]);

  expect(await contacts.listContacts()).toEqual([
    { id: '1', name: '', numbers: ['050 123 45 67'] },
  ]);
});
