import Bugsnag from '@bugsnag/expo';
import { onlineManager } from '@tanstack/react-query';

import { crashReporter } from './crashReporter';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));

function startReporter() {
  process.env.EXPO_PUBLIC_BUGSNAG_API_KEY = 'test-key';
  crashReporter.start();
  return Bugsnag.start.mock.lastCall[0];
}

afterEach(() => {
  delete process.env.EXPO_PUBLIC_BUGSNAG_API_KEY;
  onlineManager.setOnline(true);
  jest.clearAllMocks();
});

test('does not start without a key', () => {
  crashReporter.start();

  expect(Bugsnag.start).not.toHaveBeenCalled();
});

test('records no breadcrumbs', () => {
  expect(startReporter().enabledBreadcrumbTypes).toEqual([]);
});

test.each([
  ['card number', '4111 1111 1111 1111'],
  ['CVV', '317'],
  ['passcode', '482915'],
  ['token', 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhIn0.c2lnbmF0dXJl'],
])('redacts a %s in the message', (_, secret) => {
  const event = { errors: [{ errorMessage: `Invalid value ${secret}` }] };

  startReporter().onError(event);

  expect(event.errors[0].errorMessage).toBe('Invalid value [redacted]');
});

test('drops a report while offline', () => {
  onlineManager.setOnline(false);

  expect(startReporter().onError({ errors: [] })).toBe(false);
});
