import { buildTrip } from '@test/builders';
import { createApiError, createFakeApi, createPage, RawResponse } from '@test/fake-api';
import { setOnline } from '@test/network';

import { createApiClient } from './client';
import { fetchAllPages } from './pages';

function createClient() {
  const api = createFakeApi();
  const onUnauthorized = jest.fn();
  const client = createApiClient({
    baseUrl: 'https://api.example.com',
    adapter: api.adapter,
    getToken: () => 'token',
    onUnauthorized,
  });
  return { api, client, onUnauthorized };
}

it('sends typed text unchanged in the query', async () => {
  const { api, client } = createClient();

  await client.get('/trips', { query: { q: '+91 R&D 50%' } });

  expect(api.getRequests('get', '/trips')[0]?.query).toEqual({ q: '+91 R&D 50%' });
});

it('joins a list and omits empty query values', async () => {
  const { api, client } = createClient();

  await client.get('/trips', { query: { status: ['scheduled', 'in_progress'], q: '', driver_id: undefined } });

  expect(api.getRequests('get', '/trips')[0]?.query).toEqual({ status: 'scheduled,in_progress' });
});

it('rejects with the code and status of a problem', async () => {
  const { api, client } = createClient();
  api.on('get', '/trips', () => Promise.reject(createApiError(403, 'forbidden')));

  await expect(client.get('/trips')).rejects.toMatchObject({ name: 'ApiError', status: 403, code: 'forbidden' });
});

it('reports the token that the API refused', async () => {
  const { api, client, onUnauthorized } = createClient();
  api.on('get', '/trips', () => Promise.reject(createApiError(401, 'unauthenticated')));

  await expect(client.get('/trips')).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalledWith('token');
});

it.each([200, 401, 404, 502])('treats an HTML page with status %i as a connection failure', async (status) => {
  const { api, client, onUnauthorized } = createClient();
  api.on('get', '/trips', () => new RawResponse('text/html', '<h1>Hotel Wi-Fi</h1>', status));

  await expect(client.get('/trips')).rejects.toMatchObject({ failure: 'unexpected_response' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

it('rejects with a connection failure when offline', async () => {
  const { client } = createClient();
  setOnline(false);

  await expect(client.get('/trips')).rejects.toMatchObject({ name: 'ConnectionError', failure: 'unreachable' });
});

it('reads the problem of a refused download', async () => {
  const { api, client } = createClient();
  api.on('get', '/trips', () => Promise.reject(createApiError(422, 'validation_failed')));

  await expect(client.download('/trips')).rejects.toMatchObject({ code: 'validation_failed' });
});

it('follows the cursor to the last page', async () => {
  const { api, client } = createClient();
  const [first, second] = [buildTrip(), buildTrip()];
  api.on('get', '/trips', ({ query }) =>
    query.cursor ? createPage([second]) : { items: [first], next_cursor: 'next' },
  );

  expect(await fetchAllPages(client, '/trips')).toEqual([first, second]);
});
