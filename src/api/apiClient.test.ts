import { createServer, type RequestListener } from 'node:http';
import { once } from 'node:events';

import { createUser } from '../../dev/testing/factories';
import { configureApiClient } from './apiClient';
import { callApi } from './callApi';
import { getCurrentUser } from './generated';
import { zCodeIncorrectDetails } from './generated/zod.gen';
import { getClockOffsetMs } from './serverClock';

const server = createServer();
const user = createUser();

function respondWith(status: number, body: unknown, headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

function setUpClient(listener: RequestListener, getToken = (): string | null => 'token') {
  const handlers = { onTokenRejected: jest.fn(), onVersionUnsupported: jest.fn() };
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  server.removeAllListeners('request').on('request', listener);
  configureApiClient({ apiUrl, appVersion: '1.2.3', getToken, ...handlers });
  return handlers;
}

function getFailure(options = {}) {
  return callApi(getCurrentUser(options)).catch(error => error);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => server.close().closeAllConnections());

test('sends the token, version and language', async () => {
  const listener = jest.fn(respondWith(200, user));
  setUpClient(listener);

  expect(await callApi(getCurrentUser())).toEqual(user);
  expect(listener.mock.calls[0][0].headers).toMatchObject({
    authorization: 'Bearer token',
    'x-app-version': '1.2.3',
    'accept-language': 'fr',
  });
});

test('sends no Authorization header for a guest', async () => {
  const listener = jest.fn(respondWith(200, user));
  setUpClient(listener, () => null);

  await callApi(getCurrentUser());

  expect(listener.mock.calls[0][0].headers).not.toHaveProperty('authorization');
});

test('gives the code and typed details of a refusal', async () => {
  const details = { remainingAttempts: 3 };
  setUpClient(respondWith(422, { code: 'code_incorrect', message: 'wrong', details }));

  const error = await getFailure();

  expect(error).toMatchObject({ code: 'code_incorrect', status: 422, isTransient: false });
  expect(error.parseDetails(zCodeIncorrectDetails)).toEqual(details);
});

test('refuses a body that breaks the contract', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  setUpClient(respondWith(200, { ...user, roles: 'customer' }));

  expect(await getFailure()).toMatchObject({ code: 'invalid_response' });
});

test('reports the error page of a reverse proxy as service_unavailable', async () => {
  setUpClient(respondWith(502, '<h1>Bad Gateway</h1>'));

  expect(await getFailure()).toMatchObject({ code: 'service_unavailable', isTransient: true });
});

test('reports a dropped connection as network', async () => {
  setUpClient(request => request.socket.destroy());

  expect(await getFailure()).toMatchObject({ code: 'network' });
});

test('reports a server that does not answer as timeout', async () => {
  setUpClient(() => {});

  expect(await getFailure({ timeout: 20 })).toMatchObject({ code: 'timeout' });
});

test('reports a rejected token', async () => {
  const handlers = setUpClient(respondWith(401, { code: 'unauthenticated', message: 'expired' }));

  await getFailure();

  expect(handlers.onTokenRejected).toHaveBeenCalledTimes(1);
});

test('ignores the rejection of an earlier token', async () => {
  const getToken = jest.fn(() => 'new').mockReturnValueOnce('old');
  const handlers = setUpClient(
    respondWith(401, { code: 'unauthenticated', message: '' }),
    getToken,
  );

  await getFailure();

  expect(handlers.onTokenRejected).not.toHaveBeenCalled();
});

test('sets the clock offset from X-Server-Time', async () => {
  const serverTime = new Date(Date.now() + 3_600_000).toISOString();
  setUpClient(respondWith(200, user, { 'X-Server-Time': serverTime }));

  await callApi(getCurrentUser());

  expect(Math.round(getClockOffsetMs() / 60_000)).toBe(60);
});

test('ignores X-Server-Time of a response that the HTTP cache may have replayed', async () => {
  const expectedOffsetMs = getClockOffsetMs();
  setUpClient(respondWith(200, user, { 'X-Server-Time': '2020-01-01T00:00:00Z', ETag: '"1"' }));

  await callApi(getCurrentUser());

  expect(getClockOffsetMs()).toBe(expectedOffsetMs);
});
