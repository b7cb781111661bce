import { act, screen } from '@testing-library/react-native';

import { fundWallet } from '../../dev/fixtures/wallet.js';
import { createSeedSigner } from '../../src/core/onchain/seed-signer.js';
import {
  confirmWithPin,
  enterCustomFeeRate,
  findHeading,
  listSentActivities,
  queryButton,
  RECIPIENT_ADDRESS,
} from './support/payments.js';
import { press, renderApp } from './support/render-app.js';

/** Opens Boost for a pending payment at 4 sat/vB. `amount` is `{ amountSat }` or `{ isMax }`. */
async function openBoost(amount) {
  const app = await renderApp({ wallet: { coinAmountsSat: [100_000] } });
  const wallet = app.runtime.hotWallet;
  const signer = createSeedSigner({ vault: app.application.security.vault, network: 'regtest' });
  const plan = await wallet.planSend({
    recipientAddress: RECIPIENT_ADDRESS,
    feeRateSatVb: 4,
    ...amount,
  });
  await act(async () => wallet.broadcastSigned(await wallet.signPlan(plan, signer)));
  await press(/^Sending, /);
  await press('Boost');
  await screen.findByLabelText(/^Extra fee, \d/);
  return app;
}

test('acceptance check 5: a boost replaces the payment with one at a higher rate', async () => {
  const app = await openBoost({ amountSat: 20_000 });
  await confirmWithPin();
  await findHeading('Boosted');
  await press('Done');
  await press('Back');

  expect(await screen.findByRole('button', { name: /−20,000 sats, Replaced$/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /−20,000 sats, Pending/ })).toBeVisible();
  const activities = listSentActivities(app.runtime.hotWallet);
  const getFeeRate = (status) => activities.find((item) => item.status === status).feeRate;
  expect(getFeeRate('pending')).toBeGreaterThan(getFeeRate('replaced') + 1);
});

test('a tier that cannot replace the payment is not offered', async () => {
  await openBoost({ amountSat: 20_000 });
  expect(screen.getByRole('radio', { name: /^Slow, Too low/ })).toBeDisabled();
});

test('a custom rate that cannot replace the payment is refused with the minimum', async () => {
  await openBoost({ amountSat: 20_000 });
  await enterCustomFeeRate('5');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^The minimum is 5\.\d+ sat\/vB$/);
  expect(queryButton('Confirm with PIN')).toBeDisabled();
});

test('the recipient’s amount falls only with consent', async () => {
  const app = await openBoost({ isMax: true });
  await enterCustomFeeRate('10');
  await screen.findByLabelText('Recipient gets, 98,900 sats');
  expect(queryButton('Confirm with PIN')).toBeDisabled();

  await press(/^Take it from the payment/, 'switch');
  await confirmWithPin();
  await findHeading('Boosted');
  expect(listSentActivities(app.runtime.hotWallet)).toContainEqual(
    expect.objectContaining({ status: 'pending', amountSat: 98_900 }),
  );
});

test('a rate that takes more from the recipient asks for consent again', async () => {
  await openBoost({ isMax: true });
  await press(/^Take it from the payment/, 'switch');
  await enterCustomFeeRate('100');
  await screen.findByLabelText('Recipient gets, 89,000 sats');

  expect(queryButton('Confirm with PIN')).toBeDisabled();
});

test('boosting an incoming payment shows the package rate', async () => {
  const app = await renderApp({ wallet: {} });
  await act(() => fundWallet(app, 50_000, { isConfirmed: false }));
  await press(/\+50,000 sats, Pending/);
  await press('Boost');
  await enterCustomFeeRate('10');
  expect(await screen.findByLabelText('Package rate, 10 sat/vB')).toBeVisible();

  await confirmWithPin();
  expect(await findHeading('Boosted')).toBeVisible();
});
