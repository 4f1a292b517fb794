import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse, mockApi, renderWithProviders } from '../../../jest/render';
import { ChatScreen } from './ChatScreen';

const Stack = createNativeStackNavigator();

function buildTicket(...bodies) {
  const messages = bodies.map((body) => ({
    ...body,
    id: body.idempotency_key,
    sender: 'user',
    created_at: '2027-01-10T10:00:00Z',
  }));
  return { id: 'ticket-1', reference: 'A1B2C3', status: 'open', unread_count: 0, messages };
}

function renderNewChat() {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SupportChat" component={ChatScreen} />
    </Stack.Navigator>,
  );
}

const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

async function sendMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

/** Mocks a server that fails the first request for a new ticket. */
function mockFailingOnce() {
  const createTicket = jest.fn(buildTicket);
  createTicket.mockReturnValueOnce(buildErrorResponse(504, 'internal_error'));
  const addMessage = jest.fn((body) => buildTicket(createTicket.mock.lastCall[0], body));
  mockApi({
    'POST /support/tickets': createTicket,
    'POST /support/tickets/ticket-1/messages': addMessage,
  });
  return { createTicket, addMessage };
}

test('resends a failed message under the same idempotency key', async () => {
  const { createTicket } = mockFailingOnce();
  await renderNewChat();
  await sendMessage('Hello');
  await screen.findByText('Not sent');

  await pressButton('Resend');

  await screen.findByText(/We have your message/);
  expect(createTicket.mock.calls[1]).toEqual(createTicket.mock.calls[0]);
});

test('sends a failed message before the next one, in one ticket', async () => {
  const { createTicket, addMessage } = mockFailingOnce();
  await renderNewChat();
  await sendMessage('First');
  await screen.findByText('Not sent');

  await sendMessage('Second');

  await screen.findByText(/We have your message/);
  expect(createTicket).toHaveBeenLastCalledWith(expect.objectContaining({ text: 'First' }));
  expect(addMessage.mock.calls).toEqual([[expect.objectContaining({ text: 'Second' })]]);
});

test('deletes a failed message', async () => {
  mockFailingOnce();
  await renderNewChat();
  await sendMessage('Hello');
  await screen.findByText('Not sent');

  await pressButton('Delete');

  expect(screen.queryByText('Hello')).toBeNull();
});

test.each([
  ['blank text', '  \n', true],
  ['2,000 characters', '😀'.repeat(2000), false],
  ['2,001 characters', 'a'.repeat(2001), true],
])('sets whether Send is disabled for %s', async (_, text, isDisabled) => {
  await renderNewChat();

  await typeMessage(text);

  expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
});

test('says how many characters to remove', async () => {
  await renderNewChat();

  await typeMessage('a'.repeat(2003));

  expect(screen.getByText('Too long. Remove 3 characters.')).toBeOnTheScreen();
});
