// Random sequences of payments, boosts, blocks, evictions, reorganisations and restarts. The
// regtest chain, which checks signatures and relay rules by itself, is the model.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  deriveAddress,
  getWalletKeys,
  startRegtestWallet,
} from '../../../dev/fixtures/regtest-wallet.js';
import { createRegtestChain } from '../../../dev/regtest/chain.js';
import { createInProcessChainClient } from '../../../dev/regtest/in-process-client.js';
import { createInProcessElectrumClient } from '../../../dev/regtest/in-process-socket.js';
import { AUTOPILOT_STRATEGIES } from '../constants.js';
import { hasErrorCode } from '../errors.js';
import { sumValues } from './transaction-codec.js';

const SEQUENCE_COUNT = 6;
const STEP_COUNT = 40;
const ADDRESS_TYPES = ['p2wpkh', 'p2pkh'];

const { record } = await getWalletKeys();
const accounts = record.accounts.filter(({ addressType }) => ADDRESS_TYPES.includes(addressType));
const ownScripts = ADDRESS_TYPES.flatMap((addressType) =>
  [false, true].flatMap((isChange) =>
    Array.from({ length: STEP_COUNT }, (_item, index) => ({ addressType, isChange, index })),
  ),
).map((position) => deriveAddress(record, position).script);

const CLIENT_FACTORIES = {
  Esplora: createInProcessChainClient,
  Electrum: createInProcessElectrumClient,
};

const pickItem = (items, { choice }) => items[choice % items.length];
const listPending = (fixture) =>
  fixture.getState().activities.filter((activity) => activity.status === 'pending');

const ACTIONS = {
  async receive({ wallet, regtestChain }, step) {
    const { script } = await wallet.getReceiveAddress({
      addressType: pickItem(ADDRESS_TYPES, step),
    });
    regtestChain.fundScript(script, 3 * step.amountSat);
  },
  async send({ planSend, sendPlan, getState }, step) {
    const { amountSat, feeRateSatVb, choice } = step;
    const autopilotStrategy = pickItem(AUTOPILOT_STRATEGIES, step);
    const isMax = choice % 7 === 0;
    const plan = await planSend({ amountSat, isMax, feeRateSatVb, autopilotStrategy });
    const frozenUtxos = getState().utxos.filter((utxo) => utxo.frozen);
    for (const { outpoint } of frozenUtxos) {
      assert.ok(plan.inputs.every((input) => input.outpoint !== outpoint));
    }
    await sendPlan(plan);
  },
  async boost(fixture, step) {
    const activity = pickItem(listPending(fixture), step);
    if (!activity) return;
    const limits = await fixture.wallet.getBoostLimits(activity.id);
    const request = { activityId: activity.id, feeRateSatVb: limits.minFeeRateSatVb };
    await fixture.boost({ ...request, allowAmountReduction: step.choice % 2 === 0 });
  },
  async freeze({ getState, labels }, step) {
    const utxo = pickItem(getState().utxos, step);
    if (utxo) await labels.updateLabel(`coin:${utxo.outpoint}`, { frozen: !utxo.frozen });
  },
  evict(fixture, step) {
    const activity = pickItem(listPending(fixture), step);
    if (activity) fixture.regtestChain.dropTransaction(activity.txidOrHash);
  },
  replaceIncoming(fixture, step) {
    const incoming = listPending(fixture).filter((activity) => activity.direction === 'in');
    const options = step.choice % 2 === 0 ? { outputs: [] } : {};
    if (incoming.length > 0) fixture.regtestChain.replaceFunding(incoming[0].txidOrHash, options);
  },
  mine: ({ regtestChain }) => void regtestChain.mineBlocks(),
  reorganize: ({ regtestChain }, { choice }) =>
    void regtestChain.reorganize(1 + (choice % 2), { isReconfirmed: choice % 3 === 0 }),
  restart: (fixture) => fixture.restart(),
};

const steps = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), 'receive', 'send', 'send', 'boost', 'mine'),
  amountSat: fc.integer({ min: 546, max: 60_000 }),
  feeRateSatVb: fc.integer({ min: 10, max: 200 }).map((tenths) => tenths / 10),
  choice: fc.nat({ max: 1000 }),
});

async function runStep(fixture, step) {
  try {
    return (await ACTIONS[step.action](fixture, step)) ?? fixture;
  } catch (error) {
    const refusals = ['INSUFFICIENT_FUNDS', 'BOOST_UNAVAILABLE', 'BOOST_NEEDS_AMOUNT_REDUCTION'];
    if (hasErrorCode(error, ...refusals)) return fixture;
    throw error;
  }
}

function assertMatchesChain({ getState, regtestChain }) {
  const { balanceSat, utxos, activities, errorCode } = getState();
  assert.equal(errorCode, null);
  const expectedSat = ownScripts.reduce(
    (sum, item) => sum + regtestChain.getScriptBalance(item),
    0,
  );
  assert.equal(balanceSat, expectedSat);
  assert.equal(sumValues(utxos), expectedSat);

  let netSat = 0;
  for (const { txidOrHash, status, height, direction, amountSat, feeSat } of activities) {
    const transaction = regtestChain.getTransaction(txidOrHash);
    assert.equal(status === 'pending' || status === 'confirmed', transaction !== null);
    if (transaction === null) continue;
    assert.equal(height, transaction.height);
    netSat += direction === 'in' ? amountSat : -amountSat - feeSat;
  }
  assert.equal(netSat, expectedSat);
}

for (const [protocol, createClient] of Object.entries(CLIENT_FACTORIES)) {
  test(`balance, coins and statuses match the chain after every step, over ${protocol}`, async () => {
    const sequences = fc.array(steps, { minLength: STEP_COUNT, maxLength: STEP_COUNT });
    const property = fc.asyncProperty(sequences, async (sequence) => {
      const regtestChain = createRegtestChain();
      const client = createClient(regtestChain);
      const options = { regtestChain, client, recordOverrides: { accounts } };
      let fixture = await startRegtestWallet({ ...options, coinAmountsSat: [90_000, 20_000] });
      try {
        for (const step of sequence) {
          fixture = await runStep(fixture, step);
          await fixture.wallet.sync();
          assertMatchesChain(fixture);
        }
      } finally {
        client.close();
      }
    });
    await fc.assert(property, { seed: 7, numRuns: SEQUENCE_COUNT, endOnFailure: true });
  });
}
