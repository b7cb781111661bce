import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createPaymentHistory } from './payment-history.js';

function createPayment(paymentHash, createdAtMs, fields = {}) {
  const defaults = { direction: 'out', status: 'succeeded', amountMsat: 41_250, feeMsat: 1 };
  return { paymentHash, createdAtMs, ...defaults, ...fields };
}

test('an outgoing amount and its fee round up, and an incoming amount rounds down', () => {
  const history = createPaymentHistory();
  history.setPayment(createPayment('sent', 1));
  history.setPayment(createPayment('received', 2, { direction: 'in', feeMsat: 0 }));

  const amounts = history.listActivities().map(({ amountSat, feeSat }) => [amountSat, feeSat]);

  assert.deepEqual(amounts, [
    [41, 0],
    [42, 1],
  ]);
});

test('reloading unchanged payments keeps the list identical', async () => {
  const history = createPaymentHistory();
  await history.loadPayments({ nodePayments: [createPayment('sent', 1)] });
  const activities = history.listActivities();

  await history.loadPayments({ nodePayments: [createPayment('sent', 1)] });

  assert.equal(history.listActivities(), activities);
});

test('any order of updates lists each payment once, newest first', () => {
  const updates = fc.array(fc.tuple(fc.constantFrom(...'abcdefgh'), fc.nat(5), fc.boolean()));
  const property = fc.property(updates, (steps) => {
    const history = createPaymentHistory();
    for (const [paymentHash, createdAtMs, isListed] of steps) {
      history.setPayment(createPayment(paymentHash, createdAtMs));
      if (isListed) history.listActivities();
    }
    const expectedHashes = [...new Map(steps)]
      .sort((first, second) => second[1] - first[1] || first[0].localeCompare(second[0]))
      .map(([paymentHash]) => paymentHash);
    assert.deepEqual(
      history.listActivities().map(({ txidOrHash }) => txidOrHash),
      expectedHashes,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test("a payee's description of invisible characters is empty", () => {
  const history = createPaymentHistory();

  history.setPayment(createPayment('sent', 1, { description: '\u202e\u200b' }));

  assert.equal(history.getActivity('sent').description, '');
});
