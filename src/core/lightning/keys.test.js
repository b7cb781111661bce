import assert from 'node:assert/strict';
import test from 'node:test';

import { bytesToHex } from '@noble/hashes/utils.js';

import { REFERENCE_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { deriveSeed } from '../seed/derivation.js';
import { deriveEngineKeys, derivePaymentKey } from './keys.js';

// Funds depend on these values. They were computed with node:crypto alone, from the documented paths.
const EXPECTED_KEYS = {
  nodeSeed: '5ece87328847c7f8562e7c07dd5d0e597b37cff54dd6c5d248d91ec6ef207953',
  paymentKeySeed: '74497aaf23bf208ee07a56d286e8d98338da6c2eb0c3357ac2233a629080386b',
  recoveryTagKey: '32005ace0a032d7f76ba51e892fe09c27ad12699ecf816a592bf961cbf39ebcc',
  anchorReserveKey: '33f608d95c520b7349d7568c34e4f67128a1975c7f2a2b54bcafba18395c3803',
  nodeId: '025a27dabc3ff0b012b14b2f07dd13c8c3e26e21fd7b2ec3dab0ba5777cfb2ee87',
};

const seed = await deriveSeed(REFERENCE_MNEMONIC, '');

test('the mainnet keys of the reference mnemonic are fixed', () => {
  assert.deepEqual(deriveEngineKeys(seed, 'mainnet'), EXPECTED_KEYS);
});

test('the first and the last payment key are fixed', () => {
  assert.deepEqual(
    [0, 19].map((index) => bytesToHex(derivePaymentKey(EXPECTED_KEYS, index))),
    [
      '962d2f3594af96982346c2885fc9b197a07068ca01383514a74aed3b8dac6951',
      '148dac46777e993415f410c6dcd027774f765ad55ad1ca70ff0c5563109f2e88',
    ],
  );
});

test('regtest shares no key with mainnet', () => {
  for (const [name, value] of Object.entries(deriveEngineKeys(seed, 'regtest'))) {
    assert.notEqual(value, EXPECTED_KEYS[name]);
  }
});
