import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../jest/render';
import { ContactPicker } from './ContactPicker';

const ILHAM = { id: '1', name: 'İlham', numbers: ['012 498 12 34', '0501234567', '0701234567'] };

async function renderPicker(adapterOverrides) {
  const contacts = {
    requestAccess: async () => 'granted',
    listContacts: jest.fn(async () => [ILHAM]),
    ...adapterOverrides,
  };
  const onSelect = jest.fn();
  await renderWithProviders(<ContactPicker onSelect={onSelect} onTypeNumber={jest.fn()} />, {
    adapters: { contacts },
  });
  return { contacts, onSelect };
}

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('selects one of a contact’s mobiles', async () => {
  const { onSelect } = await renderPicker();

  await pressButton(/İlham/);
  await pressButton('+994 70 123 45 67');

  expect(onSelect).toHaveBeenCalledWith({ name: 'İlham', phone: '+994701234567' });
});

test('reads no contacts when access is denied', async () => {
  const { contacts } = await renderPicker({ requestAccess: async () => 'denied' });

  await screen.findByText('No access to contacts');

  expect(contacts.listContacts).not.toHaveBeenCalled();
});

test('lists the contacts that the user adds to an empty limited access', async () => {
  await renderPicker({
    requestAccess: async () => 'limited',
    extendAccess: async () => {},
    listContacts: jest.fn().mockResolvedValueOnce([]).mockResolvedValue([ILHAM]),
  });

  await pressButton('Choose contacts');

  expect(await screen.findByRole('button', { name: /İlham/ })).toBeOnTheScreen();
});
