import { fetch as expoFetch } from 'expo/fetch';

import { fetch } from './fetch.js';

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

function getSentOptions(options) {
  fetch('https://server.example/api', options);
  return expoFetch.mock.lastCall[1];
}

test('forbids the HTTP cache to store the response', () => {
  expect(getSentOptions().headers).toEqual({ 'Cache-Control': 'no-store' });
});

test('sends and stores no cookie', () => {
  expect(getSentOptions().credentials).toBe('omit');
});

test("keeps the caller's options", () => {
  const options = { method: 'POST', body: '00', redirect: 'manual', headers: { Accept: '*/*' } };
  expect(getSentOptions(options)).toMatchObject(options);
});
