import assert from 'node:assert/strict';
import test from 'node:test';

import { createStore } from 'zustand/vanilla';

import { parseBlockHeader } from '../../chain/block-header.js';
import { createChainSync } from './chain-sync.js';

const HOUR_MS = 3_600_000;
// Mainnet's block 840,000.
const TIP_HEADER =
  '00e05f2aab948491071265ad552351d0ad625745668da54b0172010000000000000000004f89a5d73bd4d4887f25981fe81892ccafda10c27f52d6f3dd28183a7c411b03b7072366194203177d9863ea';
const { hash, timeMs: tipTimeMs } = parseBlockHeader(TIP_HEADER);

/** Syncs with a mainnet server that answers at once, and whose tip is `tipAgeMs` old. */
async function syncWithTipAge(tipAgeMs) {
  const nowMs = tipTimeMs + tipAgeMs;
  const watchList = { tip: null, confirmations: [], transactions: [], outputs: [] };
  const methods = [];
  const chainSync = createChainSync({
    network: 'mainnet',
    clock: { now: () => nowMs },
    chain: {
      store: createStore(() => ({
        status: 'online',
        tip: { height: 840_000, hash },
        lastOnlineAtMs: nowMs,
      })),
      client: { getBlockHeader: async () => TIP_HEADER, getScriptStatuses: async () => [null] },
      onChange: () => () => {},
      refresh: async () => {},
    },
    session: {
      async call(method) {
        methods.push(method);
        return watchList;
      },
    },
    getSavingsScript: async () => '',
    onPassEnd() {},
  });
  chainSync.start();
  await chainSync.sync();
  return { isSynced: chainSync.isSynced(), isServerStalled: chainSync.isServerStalled(), methods };
}

test('a long gap between blocks leaves the node synced', async () => {
  assert.equal((await syncWithTipAge(3 * HOUR_MS)).isSynced, true);
});

test('a server that has stopped following the chain does not count as a sync', async () => {
  const { isSynced, isServerStalled } = await syncWithTipAge(7 * HOUR_MS);
  assert.deepEqual({ isSynced, isServerStalled }, { isSynced: false, isServerStalled: true });
});

test('the blocks that a stopped server does have still reach the engine', async () => {
  assert.ok((await syncWithTipAge(7 * HOUR_MS)).methods.includes('applyChainUpdate'));
});
