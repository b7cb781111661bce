import { act, screen, userEvent } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { fundWallet } from '../../dev/fixtures/wallet.js';
import { enterPin } from './support/enter-pin.js';
import { press, renderApp } from './support/render-app.js';

const HOUR_MS = 60 * 60 * 1000;
const FUNDED_WALLET = { coinAmountsSat: [100_000] };

async function restartOffline({ sandbox }) {
  sandbox.setOffline(true);
  const app = await renderApp({ sandbox });
  await enterPin(TEST_PIN);
  await screen.findByText(/^Offline/);
  return app;
}

test('the total is Savings plus Spending', async () => {
  await renderApp({
    wallet: { ...FUNDED_WALLET, channel: { capacitySat: 50_000, localSat: 20_000 } },
  });

  expect(await screen.findByLabelText('Total balance, 120,000 sats')).toBeOnTheScreen();
});

test('a payment appears without a refresh by the user', async () => {
  const app = await renderApp({ wallet: {} });

  await act(() => fundWallet(app, 21_000, { isConfirmed: false }));

  expect(await screen.findByRole('button', { name: /\+21,000 sats, Pending/ })).toBeOnTheScreen();
});

test('acceptance check 10: offline, Home shows the cached balance and disables Send', async () => {
  await restartOffline(await renderApp({ wallet: FUNDED_WALLET }));

  expect(screen.getByLabelText('Total balance, 100,000 sats')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('Send is enabled again when the connection returns', async () => {
  const { sandbox } = await restartOffline(await renderApp({ wallet: FUNDED_WALLET }));

  act(() => sandbox.setOffline(false));

  expect(await screen.findByRole('button', { name: 'Send', disabled: false })).toBeOnTheScreen();
});

test('a cached price shows while offline', async () => {
  const app = await renderApp({ wallet: FUNDED_WALLET });
  await screen.findAllByText('$95.00');

  await restartOffline(app);

  expect(await screen.findAllByText('$95.00')).not.toHaveLength(0);
});

test('a price older than an hour reads as a dash', async () => {
  const app = await renderApp({ wallet: FUNDED_WALLET });
  await screen.findAllByText('$95.00');

  app.services.clock.advance(HOUR_MS + 1000);
  await restartOffline(app);

  expect(screen.getAllByText('—')).not.toHaveLength(0);
  expect(screen.queryByText('$95.00')).toBeNull();
});

test('the currency setting changes the fiat value', async () => {
  await renderApp({ wallet: FUNDED_WALLET });

  await press('Settings', 'tab');
  await press('Currency, USD');
  await press('EUR, Euro', 'radio');
  await press('Back');
  await press('Home', 'tab');

  expect(await screen.findAllByText('€88.00')).not.toHaveLength(0);
});

test('the address type setting changes the next receive address', async () => {
  const { runtime } = await renderApp({ wallet: {} });

  await press('Settings', 'tab');
  await press(/^Address type/);
  await press(/^Taproot/, 'radio');
  await screen.findByRole('radio', { name: /^Taproot/, checked: true });

  expect((await runtime.hotWallet.getReceiveAddress()).address).toMatch(/^bcrt1p/);
});

test('with Autopilot off in Settings, a new payment has no strategy', async () => {
  const { runtime } = await renderApp({ wallet: {} });

  await press('Settings', 'tab');
  await press(/^Autopilot/);
  await press(/^Off/, 'radio');
  await screen.findByRole('radio', { name: /^Off/, checked: true });

  expect(runtime.payments.openDraft({}).autopilotStrategy).toBeNull();
});

test('About says what leaves the phone', async () => {
  await renderApp({ wallet: {} });

  await press('Settings', 'tab');
  await press('About');

  expect(await screen.findByText('What leaves your phone')).toBeVisible();
});

test('a note becomes the title of its row', async () => {
  await renderApp({ wallet: FUNDED_WALLET });

  await press(/^Received/);
  await press('Add a note');
  await userEvent.paste(screen.getByLabelText('Note'), 'Salary');
  await press('Back');

  expect(await screen.findByRole('button', { name: /^Salary, \+100,000/ })).toBeOnTheScreen();
});

test('a tag filters the activity', async () => {
  await renderApp({ wallet: { coinAmountsSat: [100_000, 5000] } });
  await press(/^Received, \+5,000/);
  await press('Add tag');
  await userEvent.paste(screen.getByLabelText('New tag'), 'Gift');
  await press('Add');
  await press('Back');

  await press('Search activity');
  await press('Gift', 'checkbox');

  expect(screen.getAllByRole('button', { name: /^Received, / })).toHaveLength(1);
});

test('a first transfer shows its fee reserve apart from the channel', async () => {
  const { services, runtime } = await renderApp({ wallet: FUNDED_WALLET });
  const [peer] = services.lightningPeers;
  const quote = await runtime.lightning.quoteTransfer({ peer, amountSat: 50_000, feeRateSatVb: 2 });
  await runtime.lightning.startTransfer(quote);

  await press(/^Transfer to spending, 60,000 sats/);

  expect(await screen.findByLabelText(/^Fee reserve, 10,000 sats/)).toBeVisible();
});

test('the transaction id is copied whole', async () => {
  const { services, runtime } = await renderApp({ wallet: FUNDED_WALLET });

  await press(/^Received/);
  await press('Copy Transaction');

  const [activity] = runtime.hotWallet.store.getState().activities;
  expect(await services.clipboard.getText()).toBe(activity.txidOrHash);
});
