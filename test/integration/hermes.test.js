// Node has much that a phone's engine lacks, and only a run on Hermes finds every use of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { IS_HERMES_AVAILABLE, runOnHermes } from '../../bench/hermes/run-on-hermes.js';
import {
  deriveAddress,
  getWalletKeys,
  RECIPIENT_ADDRESS,
} from '../../dev/fixtures/regtest-wallet.js';
import { ADDRESS_TYPES } from '../../src/core/constants.js';

const skip = !IS_HERMES_AVAILABLE && 'hermes-engine-cli has no build for this machine';

test('the core restores a wallet, sends and boosts on Hermes', { skip }, async () => {
  const { record } = await getWalletKeys();
  // Derived here in Node, so Hermes finds the coins only if it derives the same addresses.
  const scripts = ADDRESS_TYPES.map(
    (addressType, index) =>
      deriveAddress(record, { addressType, isChange: index > 1, index }).script,
  );

  const result = await runOnHermes({
    moduleUrl: new URL('support/restore-and-send.js', import.meta.url),
    functionName: 'restoreAndSend',
    input: {
      scripts,
      coinValueSat: 50_000,
      paymentUri: `bitcoin:${RECIPIENT_ADDRESS}?amount=0.001`,
    },
  });

  assert.equal(result.runtimeName, 'hermes');
  assert.equal(result.restoredBalanceSat, 200_000);
  assert.equal(result.recipientBalanceSat, 100_000);
  assert.equal(result.transaction.inputs.length, ADDRESS_TYPES.length);
  assert.equal(result.balanceSat, 100_000 - result.transaction.feeSat);
  assert.deepEqual(result.outgoingStatuses, ['confirmed', 'replaced']);
});
