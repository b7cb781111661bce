import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFakeLocation } from '../../../dev/fakes/location.js';
import { createFakeMerchantSource } from '../../../dev/fakes/merchant-source.js';
import { SAMPLE_MERCHANTS, SAMPLE_POSITION } from '../../../dev/fixtures/merchants.js';
import { createMerchantDirectory } from './merchant-directory.js';
import { encodeMerchantFile } from './merchant-file.js';

function createHarness() {
  const services = { location: createFakeLocation(), merchantSource: createFakeMerchantSource() };
  const directory = createMerchantDirectory({ services });
  return { ...services, directory, getState: directory.store.getState };
}

test('reads the file once however often it is loaded', async () => {
  const { directory, merchantSource, getState } = createHarness();
  await Promise.all([directory.load(), directory.load()]);
  await directory.load();
  assert.equal(merchantSource.getLoadCount(), 1);
  assert.equal(getState().entries.length, SAMPLE_MERCHANTS.length);
});

test('a build without a file is missing, not failed', async () => {
  const { directory, merchantSource, getState } = createHarness();
  merchantSource.setFile(null);
  await directory.load();
  assert.equal(getState().status, 'missing');
});

test('a failed load can be tried again', async () => {
  const { directory, merchantSource, getState } = createHarness();
  merchantSource.setFile({ version: 99 });
  await directory.load();
  assert.equal(getState().status, 'failed');
  merchantSource.setFile(encodeMerchantFile(SAMPLE_MERCHANTS));
  await directory.load();
  assert.equal(getState().status, 'ready');
});

test('locate does not ask again after a refusal', async () => {
  const { directory, location } = createHarness();
  location.setPromptAnswer('denied');
  await directory.locate();
  await directory.locate();
  assert.equal(location.getPromptCount(), 1);
});

test('requestLocation asks again after a refusal', async () => {
  const { directory, location, getState } = createHarness();
  location.setPermission('denied');
  location.setPromptAnswer('granted');
  await directory.requestLocation();
  assert.deepEqual(getState().position, SAMPLE_POSITION);
});

test('forgets the position when the permission is revoked', async () => {
  const { directory, location, getState } = createHarness();
  await directory.locate();
  location.setPermission('blocked');
  await directory.locate();
  assert.deepEqual([getState().locationStatus, getState().position], ['blocked', null]);
});

test('a phone without a fix is unavailable', async () => {
  const { directory, location, getState } = createHarness();
  location.setPosition(null);
  await directory.locate();
  assert.equal(getState().locationStatus, 'unavailable');
});

test('a position that arrives after clearLocation is dropped', async () => {
  const { directory, getState } = createHarness();
  const request = directory.locate();
  directory.clearLocation();
  await request;
  assert.equal(getState().position, null);
});
