import { act, screen } from '@testing-library/react-native';

import { createFakeLnurlServer, LIGHTNING_ADDRESS } from '../../dev/fakes/lnurl-server.js';
import {
  buildRequest,
  CHANNEL,
  confirmWithPin,
  findHeading,
  pasteRequest,
  pressKeys,
  queryButton,
} from './support/payments.js';
import { press, renderApp } from './support/render-app.js';

const HOUR_MS = 60 * 60 * 1000;

async function setUp(walletOptions) {
  const app = await renderApp({ wallet: { channel: CHANNEL, ...walletOptions } });
  const { fakeLightning } = app.sandbox;
  const listPaidMsat = () => fakeLightning.paymentAttempts.map(({ amountMsat }) => amountMsat);
  return { app, fakeLightning, listPaidMsat, clock: app.services.clock };
}

async function openReview(invoiceOptions) {
  const fixture = await setUp();
  const invoice = fixture.fakeLightning.createPayeeInvoice(invoiceOptions);
  await pasteRequest(fixture.app, invoice.encoded);
  return { ...fixture, invoice };
}

test('acceptance check 9: an expired invoice shows its error with no Retry', async () => {
  const { listPaidMsat } = await openReview({
    amountSat: 2000,
    createdAtMs: Date.now() - 2 * HOUR_MS,
  });

  expect(await findHeading('Invoice expired')).toBeVisible();
  expect(queryButton('Retry')).toBeNull();
  expect(listPaidMsat()).toEqual([]);
});

test('an invoice that expires during the PIN prompt fails with no Retry', async () => {
  const { clock, fakeLightning } = await openReview({ amountSat: 2000 });
  await screen.findByRole('button', { name: 'Confirm with PIN' });
  clock.advance(HOUR_MS);
  await confirmWithPin();

  expect(await screen.findByText('Your 2,000 sats never left your wallet.')).toBeVisible();
  expect(queryButton('Retry')).toBeNull();
  expect(fakeLightning.paymentAttempts).toEqual([]);
});

test('the engine is held to the fee limit that Review shows', async () => {
  const { fakeLightning } = await openReview({ amountSat: 4200 });
  await screen.findByLabelText(/^Fee, Up to 92 sats/);
  await confirmWithPin();
  await findHeading('Sent');

  expect(fakeLightning.paymentAttempts).toMatchObject([{ maxFeeMsat: 92_000 }]);
});

test('an invoice with no amount asks for one', async () => {
  const { listPaidMsat } = await openReview({});
  await pressKeys('750');
  await press('Review');
  await confirmWithPin();
  await findHeading('Sent');

  expect(listPaidMsat()).toEqual([750_000]);
});

test('a unified request with an expired invoice offers the address and says why', async () => {
  const { app, fakeLightning } = await setUp();
  const { encoded } = fakeLightning.createPayeeInvoice({ amountSat: 9000, createdAtMs: 1e12 });
  await pasteRequest(app, buildRequest(9000, { invoice: encoded }));

  expect(
    await screen.findByText('The Lightning invoice in this request has expired.'),
  ).toBeVisible();
  expect(await screen.findByRole('radio', { name: /^Normal/, checked: true })).toBeVisible();
});

test('a payable unified request can be paid from Savings instead', async () => {
  const { app, fakeLightning, listPaidMsat } = await setUp({ coinAmountsSat: [400_000] });
  const { encoded } = fakeLightning.createPayeeInvoice({ amountSat: 9000 });
  await pasteRequest(app, buildRequest(9000, { invoice: encoded }));
  await press('From, Spending');
  await press(/^Savings/, 'radio');
  await confirmWithPin();

  expect(await screen.findByText(/^Waiting for a block/)).toBeVisible();
  expect(listPaidMsat()).toEqual([]);
});

test('a unified request that was paid over Lightning does not offer its address', async () => {
  const { app, invoice } = await openReview({ amountSat: 9000 });
  await confirmWithPin();
  await press('Done');
  await pasteRequest(app, buildRequest(9000, { invoice: invoice.encoded }));

  expect(await findHeading('Already paid')).toBeVisible();
});

test('a slow payment stays pending with no Retry, and is debited once', async () => {
  const { app, fakeLightning, invoice, clock } = await openReview({ amountSat: 2000 });
  act(() => fakeLightning.holdPayments());
  await confirmWithPin();
  await findHeading('Payment pending');
  clock.advance(90_000);
  await act(() => app.runtime.refresh());
  expect(screen.getByRole('heading', { name: 'Payment pending' })).toBeVisible();
  expect(queryButton('Retry')).toBeNull();

  act(() => void fakeLightning.settlePayment(invoice.paymentHash));
  await findHeading('Sent');
  expect(app.runtime.lightning.store.getState().balanceSat).toBe(CHANNEL.localSat - 2000);
});

test.each([
  ['NO_ROUTE', 'No route found'],
  ['PEER_OFFLINE', 'Peer offline'],
])('%s reads "%s", and Retry pays the same invoice', async (code, title) => {
  const { fakeLightning, invoice } = await openReview({ amountSat: 2000 });
  fakeLightning.failNextPayment(code);
  await confirmWithPin();
  await findHeading(title);
  await press('Retry');
  await findHeading('Sent');

  expect(fakeLightning.listPayments()).toMatchObject([
    { paymentHash: invoice.paymentHash, status: 'succeeded' },
  ]);
});

test('an amount that Spending cannot cover offers Transfer to spending', async () => {
  await openReview({ amountSat: 300_000 });

  expect(await screen.findByText('Insufficient spending balance')).toBeVisible();
  expect(queryButton('Transfer to spending')).toBeEnabled();
});

test('an amount that a pending transfer will cover offers no second transfer', async () => {
  const { fakeLightning } = await openReview({ amountSat: 300_000 });
  act(() => void fakeLightning.addChannel({ localSat: 400_000, state: 'opening' }));

  expect(await screen.findByText('Your transfer is on its way')).toBeVisible();
  expect(queryButton('Transfer to spending')).toBeNull();
});

test('Review waits with "Getting ready" while the node starts', async () => {
  const { fakeLightning } = await openReview({ amountSat: 2000 });
  act(() => fakeLightning.setStatus('starting'));
  expect(await screen.findByRole('button', { name: 'Getting ready' })).toBeDisabled();

  act(() => fakeLightning.setStatus('ready'));
  expect(await screen.findByRole('button', { name: 'Confirm with PIN' })).toBeEnabled();
});

describe('a Lightning address', () => {
  async function pasteAddress({ surchargeMsat = 0, ...serverOptions }) {
    const fixture = await setUp();
    const createInvoice = (amountMsat) =>
      fixture.fakeLightning.createPayeeInvoice({ amountMsat: amountMsat + surchargeMsat }).encoded;
    fixture.app.services.fetch = createFakeLnurlServer({ createInvoice, ...serverOptions }).fetch;
    await pasteRequest(fixture.app, LIGHTNING_ADDRESS);
    return fixture;
  }

  test('is paid the typed amount, and its message is shown', async () => {
    const successAction = { tag: 'message', message: 'Enjoy your tea' };
    const { listPaidMsat } = await pasteAddress({ invoiceFields: { successAction } });
    await pressKeys('210');
    await press('Review');
    await confirmWithPin();

    expect(await screen.findByText('Enjoy your tea')).toBeVisible();
    expect(listPaidMsat()).toEqual([210_000]);
  });

  test('with a fixed price goes straight to Review', async () => {
    await pasteAddress({ terms: { minSendable: 900_000, maxSendable: 900_000 } });
    expect(await screen.findByLabelText('Total, Up to 959 sats')).toBeVisible();
  });

  test('whose server raises the amount cannot be confirmed', async () => {
    await pasteAddress({ surchargeMsat: 1000 });
    await pressKeys('210');
    await press('Review');

    expect(await screen.findByText('The invoice doesn’t match')).toBeVisible();
    expect(queryButton('Confirm with PIN')).toBeNull();
  });
});
