import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { validateBackupData } from './backup-data.js';

const peer = { nodeId: `02${'ab'.repeat(32)}`, host: 'node.example', port: 9735 };
const channel = {
  fundingTxid: 'cd'.repeat(32),
  fundingVout: 1,
  fundingScript: `0020${'ef'.repeat(32)}`,
  capacitySat: 100_000,
  peer,
};
const payment = {
  paymentHash: '12'.repeat(32),
  direction: 'out',
  status: 'succeeded',
  amountMsat: 41_250,
  feeMsat: 0,
  description: 'Coffee',
  createdAtMs: 1_700_000_000_000,
};
const data = { version: 1, channels: [channel], peers: [peer], payments: [payment] };

test('a file cannot grant consent to contact a peer', () => {
  const approvedData = {
    ...data,
    channels: [{ ...channel, isApproved: true }],
    peers: [{ ...peer, isApproved: true }],
  };
  assert.deepEqual(validateBackupData(approvedData), data);
});

test('a newer version is refused', () => {
  assert.throws(() => validateBackupData({ ...data, version: 2 }), {
    code: 'LIGHTNING_BACKUP_INVALID',
  });
});

test('any value in any field gives valid data or a WalletError', () => {
  const fields = ['channels', 'peers', 'payments'].flatMap((listName) =>
    Object.keys(data[listName][0]).map((key) => [listName, key]),
  );
  const property = fc.property(
    fc.constantFrom(...fields),
    fc.jsonValue(),
    ([listName, key], value) => {
      const changedData = { ...data, [listName]: [{ ...data[listName][0], [key]: value }] };
      try {
        return validateBackupData(changedData)[listName].length === 1;
      } catch (error) {
        return error.code === 'LIGHTNING_BACKUP_INVALID';
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
