import { api, configureApi, readData } from './api';

const TIMEOUT_MS = 20_000;

function mockFetch(response) {
  global.fetch = jest.fn(async () => response);
  configureApi('http://api.test');
}

test('returns a JSON body', async () => {
  mockFetch(new Response('{"first_name":"Əli"}'));

  expect(await readData(api.GET('/auth/session'))).toEqual({ first_name: 'Əli' });
});

test('returns nothing for a 204', async () => {
  mockFetch(new Response(null, { status: 204 }));

  expect(await readData(api.GET('/health'))).toBeUndefined();
});

test('keeps the status and headers of a 304', async () => {
  mockFetch(new Response(null, { status: 304, headers: { ETag: '"1"' } }));

  const { response } = await api.GET('/partners');

  expect([response.status, response.headers.get('ETag')]).toEqual([304, '"1"']);
});

test('reports a network error when the body never arrives', async () => {
  mockFetch({ status: 200, headers: new Headers(), text: () => new Promise(() => {}) });
  const result = readData(api.GET('/account')).catch((error) => error);

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await result).toMatchObject({ code: 'network_error', isOutcomeUnknown: true });
});
