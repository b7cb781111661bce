import assert from 'node:assert/strict';
import test from 'node:test';

import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { deriveEngineKeys } from './keys.js';
import {
  buildStaticOutputSweep,
  getAnchorReserveScript,
  listStaticOutputScripts,
} from './static-outputs.js';

const keys = deriveEngineKeys(new Uint8Array(64).fill(1), 'regtest');
const destinationScript = `0014${'ab'.repeat(20)}`;
const scripts = listStaticOutputScripts(keys);

function buildSweep(outputs, feeRateSatVb = 5) {
  return buildStaticOutputSweep({ keys, outputs, destinationScript, feeRateSatVb });
}

test('twenty keys in two forms give forty scripts', () => {
  assert.equal(new Set(scripts).size, 40);
});

test('one sweep spends both forms and the reserve, at no less than the fee rate', () => {
  const chain = createRegtestChain();
  const outputs = [scripts[0], scripts[39], getAnchorReserveScript(keys)].map((script) => ({
    txid: chain.fundScript(script, 10_000),
    vout: 0,
    valueSat: 10_000,
    script,
  }));
  chain.mineBlocks(1);

  const { transactionHex, txid, amountSat, feeSat } = buildSweep(outputs);

  assert.equal(chain.submitTransaction(transactionHex), txid);
  assert.equal(amountSat + feeSat, 30_000);
  assert.equal(chain.getScriptBalance(destinationScript), amountSat);
  const feeRateSatVb = feeSat / chain.getTransaction(txid).vsize;
  assert.ok(feeRateSatVb >= 5 && feeRateSatVb < 5.2, `feeRateSatVb is ${feeRateSatVb}`);
});

test('a sweep that would leave dust is refused', () => {
  const output = { txid: '11'.repeat(32), vout: 0, valueSat: 1000, script: scripts[0] };
  assert.throws(() => buildSweep([output]), { code: 'SWEEP_UNECONOMICAL' });
});

test('a sweep whose fee would exceed what arrives is refused', () => {
  const output = { txid: '11'.repeat(32), vout: 0, valueSat: 10_000, script: scripts[0] };
  assert.throws(() => buildSweep([output], 50), { code: 'SWEEP_UNECONOMICAL' });
});

test("an output that is not the wallet's is refused", () => {
  const output = { txid: '11'.repeat(32), vout: 0, valueSat: 10_000, script: destinationScript };
  assert.throws(() => buildSweep([output]), { code: 'SWEEP_OUTPUT_UNKNOWN' });
});
