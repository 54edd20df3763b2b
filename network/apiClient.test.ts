import {createApiClient} from 'network/apiClient';
import {ConnectionError} from 'network/errors';
import {createErrorResponse} from 'test/support/stubApi';

function createClient(fetch, token = null) {
  return createApiClient({
    apiUrl: 'http://api.invalid',
    fetch,
    tokenStorage: {readToken: async () => token},
  });
}

afterEach(() => jest.useRealTimers());

test('sends the stored token as a bearer header', async () => {
  const fetch = jest.fn(async () => Response.json({flights: []}));

  await createClient(fetch, 'abc').GET('/flights');

  expect(fetch.mock.calls[0][0].headers.get('Authorization')).toBe('Bearer abc');
});

test('rejects with the code and field of an error response', async () => {
  const client = createClient(async () => createErrorResponse(422, 'sameAirport', 'destination'));

  await expect(client.GET('/flights')).rejects.toMatchObject({
    code: 'sameAirport',
    field: 'destination',
  });
});

test('reports the error page of a proxy as serviceUnavailable', async () => {
  const client = createClient(async () => new Response('Bad Gateway', {status: 502}));

  await expect(client.GET('/flights')).rejects.toMatchObject({code: 'serviceUnavailable'});
});

test('rejects with a ConnectionError when the request times out', async () => {
  jest.useFakeTimers();
  const client = createClient(
    (_, {signal}) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );

  const result = client.GET('/flights').catch(error => error);
  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(ConnectionError);
});

test('rejects with a ConnectionError when the body never arrives', async () => {
  jest.useFakeTimers();
  const client = createClient(async () => ({status: 200, text: () => new Promise(() => {})}));

  const result = client.GET('/flights').catch(error => error);
  await jest.runAllTimersAsync();

  expect(await result).toBeInstanceOf(ConnectionError);
});

test('rejects with a ConnectionError when the body is interrupted', async () => {
  const cause = new Error('connection reset');
  const client = createClient(async () => ({status: 200, text: () => Promise.reject(cause)}));

  await expect(client.GET('/flights')).rejects.toBeInstanceOf(ConnectionError);
});
