import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMemoryCacheStorage } from '../../dev/fakes/cache-storage.js';
import { createSettings } from './settings.js';

function createTestSettings(cacheStorage = createMemoryCacheStorage()) {
  return createSettings({ cacheStorage, defaultServerUrl: 'https://esplora.example/api' });
}

test('quick pay starts off, with a limit of 5,000 sats', () => {
  const { quickPayEnabled, quickPayDailyLimitSat } = createTestSettings().store.getState();
  assert.deepEqual([quickPayEnabled, quickPayDailyLimitSat], [false, 5000]);
});

test('two concurrent updates are both there after a restart', async () => {
  const cacheStorage = createMemoryCacheStorage();
  const { update } = createTestSettings(cacheStorage);
  await Promise.all([update({ fiatCode: 'EUR' }), update({ addressType: 'p2tr' })]);

  const settings = createTestSettings(cacheStorage);
  await settings.load();

  const { fiatCode, addressType } = settings.store.getState();
  assert.deepEqual([fiatCode, addressType], ['EUR', 'p2tr']);
});

test('an invalid value is refused', async () => {
  const update = createTestSettings().update({ quickPayDailyLimitSat: 0.5 });
  await assert.rejects(update, { code: 'SETTING_INVALID' });
});

test('settings from a newer release are refused', async () => {
  const rows = new Map([['settings', JSON.stringify({ version: 2, data: {} })]]);
  const settings = createTestSettings(createMemoryCacheStorage(rows));
  await assert.rejects(settings.load(), { code: 'STORAGE_VERSION_UNSUPPORTED' });
});
