import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { pairFakeDevice } from '../../dev/fixtures/hardware-wallet.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { waitUntil } from '../../dev/wait-until.js';
import { enterPin } from './support/enter-pin.js';
import { press, renderApp } from './support/render-app.js';

const STOREFRONT_ORIGIN = 'https://shop.example';

async function openStorefront(settings = {}) {
  const channel = { capacitySat: 200_000, localSat: 100_000 };
  const app = await renderApp({ wallet: { channel, coinAmountsSat: [900_000], settings } });
  await press('Shop', 'tab');
  await press(/^Gift cards/);
  await screen.findByTestId('storefront');
  return app;
}

/** Raises an event of the storefront view, which may be covered by another screen. */
function emitStorefrontEvent(name, payload) {
  return fireEvent(
    screen.getByTestId('storefront', { includeHiddenElements: true }),
    name,
    payload,
  );
}

function postInvoice({ sandbox }, { amountSat, senderUrl }) {
  const { encoded } = sandbox.fakeLightning.createPayeeInvoice({ amountSat });
  const data = JSON.stringify({ event: 'payment_intent', paymentUri: `lightning:${encoded}` });
  emitStorefrontEvent('message', { data, senderUrl });
}

const findReview = () => screen.findByRole('heading', { name: 'Review' });
const queryReview = () => screen.queryByRole('heading', { name: 'Review' });

async function confirmPayment() {
  await press('Confirm with PIN');
  await enterPin(TEST_PIN);
  await press('Done');
}

test('a purchase goes through Review and the PIN to Success, and back to the order', async () => {
  const { sandbox } = await openStorefront({
    quickPayEnabled: true,
    quickPayDailyLimitSat: 50_000,
  });
  await press(/^Corner Coffee/);
  await findReview();
  expect(sandbox.fakeLightning.paymentAttempts).toEqual([]);

  await confirmPayment();
  expect(await screen.findByText('Order paid')).toBeOnTheScreen();
  expect(screen.getByText('Your order')).toBeOnTheScreen();
  expect(sandbox.fakeLightning.listPayments()).toMatchObject([
    { amountMsat: 5_000_000, status: 'succeeded' },
  ]);
});

test('a paid order is hidden by the lock, and is still there after it', async () => {
  const { application } = await openStorefront();
  await press(/^Corner Coffee/);
  await confirmPayment();
  await screen.findByText('Order paid');

  act(() => application.security.lock());
  expect(screen.queryByText('Your order')).toBeNull();

  await enterPin(TEST_PIN);
  await press('Shop', 'tab');
  await press(/^Back to your order/);
  expect(await screen.findByText('Your order')).toBeOnTheScreen();
});

test('Back leaves the shop from a paid order instead of the order’s page', async () => {
  await openStorefront();
  await press(/^Corner Coffee/);
  await confirmPayment();
  await press('Back');
  await press(/^Back to your order/);
  expect(await screen.findByText('Your order')).toBeOnTheScreen();
});

test('an order that Spending cannot cover is paid on-chain, once', async () => {
  const { sandbox } = await openStorefront();
  await press(/^Flatpack Living/);
  await findReview();
  await confirmPayment();

  expect(await screen.findByText('Payment on its way')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Review and pay/ })).toBeNull();
  const [txid] = sandbox.regtestChain.getMempoolTxids();
  expect(sandbox.regtestChain.getTransaction(txid).outputs).toContainEqual(
    expect.objectContaining({ valueSat: 400_000 }),
  );
});

test('an order paid from a hardware wallet is not offered again', async () => {
  const app = await openStorefront();
  const { hardware, onchainWallets } = app.runtime;
  await act(async () => {
    const { id } = await pairFakeDevice({ hardware, hardwareSigner: app.services.hardwareSigner });
    const wallet = await waitUntil(() => onchainWallets.store.getState().walletsById[id]);
    await fundWallet(app, 900_000, { wallet });
  });
  await press(/^Flatpack Living/);
  await press(/^From, /);
  await press(/^Cold storage/, 'radio');
  await press('Approve on device');
  await press('Done');
  expect(await screen.findByText('Payment on its way')).toBeOnTheScreen();
});

test('a message from a wrong origin opens nothing', async () => {
  const app = await openStorefront();
  postInvoice(app, { amountSat: 1000, senderUrl: `${STOREFRONT_ORIGIN}.other.example` });
  expect(queryReview()).toBeNull();

  postInvoice(app, { amountSat: 1000, senderUrl: STOREFRONT_ORIGIN });
  expect(queryReview()).toBeOnTheScreen();
});

test('a repeated message does not reopen Review, but the order bar does', async () => {
  await openStorefront();
  await press(/^Corner Coffee/);
  await findReview();
  await press('Close');
  await press('Repeat the message');
  expect(queryReview()).toBeNull();

  await press(/^Review and pay/);
  expect(await findReview()).toBeOnTheScreen();
});

test('a new order does not replace the one under review', async () => {
  const app = await openStorefront();
  await press(/^Corner Coffee/);
  await findReview();
  postInvoice(app, { amountSat: 90_000, senderUrl: STOREFRONT_ORIGIN });
  await confirmPayment();
  expect(app.sandbox.fakeLightning.listPayments()).toMatchObject([{ amountMsat: 5_000_000 }]);
  expect(await screen.findByText('Order paid')).toBeOnTheScreen();
});

test('a link to another site opens in the browser only after the user agrees', async () => {
  const { services } = await openStorefront();
  const request = { url: 'https://other.example/help', isTopFrame: true };
  expect(emitStorefrontEvent('navigationRequest', request)).toBe(false);
  expect(await screen.findByText('other.example')).toBeOnTheScreen();
  expect(services.system.openedUrls).toEqual([]);

  await press('Open');
  expect(services.system.openedUrls).toEqual([request.url]);
});

test('a page that leaves the storefront without asking is closed', async () => {
  await openStorefront();
  emitStorefrontEvent('navigation', { url: 'https://other.example/', canGoBack: true });
  expect(screen.queryByTestId('storefront')).toBeNull();
});

test('a load failure offers Retry, which loads the storefront again', async () => {
  const { sandbox } = await openStorefront();
  act(() => sandbox.setOffline(true));
  await screen.findByText('The shop didn’t load');
  act(() => sandbox.setOffline(false));
  await press('Retry');
  expect(await screen.findByRole('button', { name: /^Corner Coffee/ })).toBeOnTheScreen();
});
