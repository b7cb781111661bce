import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { enterPin } from './support/enter-pin.js';
import { CHANNEL, findHeading, pasteRequest, pressTwice, queryButton } from './support/payments.js';
import { navigate, press, renderApp } from './support/render-app.js';

function renderWithQuickPay() {
  return renderApp({ wallet: { channel: CHANNEL, settings: { quickPayEnabled: true } } });
}

async function pasteInvoice(app, invoiceOptions) {
  await pasteRequest(app, app.sandbox.fakeLightning.createPayeeInvoice(invoiceOptions).encoded);
}

test('acceptance check 7: with 4,000 of 5,000 spent, 2,000 asks for the PIN', async () => {
  const app = await renderWithQuickPay();
  await pasteInvoice(app, { amountSat: 4000 });
  await press('Pay 4,000 sats');
  await screen.findByText('Quick pay · 1,000 left today');
  await press('Done');

  await pasteInvoice(app, { amountSat: 2000 });
  await press('Confirm with PIN');
  expect(await screen.findByLabelText(/^0 of \d digits entered$/)).toBeVisible();
  expect(app.sandbox.fakeLightning.paymentAttempts).toHaveLength(1);
});

test('41,250 msat is paid exactly, and reads and counts as 42 sats', async () => {
  const app = await renderWithQuickPay();
  await pasteInvoice(app, { amountMsat: 41_250 });
  await press('Pay 42 sats');

  expect(await screen.findByText('Quick pay · 4,958 left today')).toBeVisible();
  expect(app.sandbox.fakeLightning.paymentAttempts).toMatchObject([{ amountMsat: 41_250 }]);
});

test('a double tap on Pay pays once', async () => {
  const app = await renderWithQuickPay();
  await pasteInvoice(app, { amountSat: 1000 });
  await pressTwice('Pay 1,000 sats');

  expect(await screen.findByText('Quick pay · 4,000 left today')).toBeVisible();
  expect(app.sandbox.fakeLightning.paymentAttempts).toHaveLength(1);
});

test('the second half of a double tap on Pay cannot close the pending payment', async () => {
  const app = await renderWithQuickPay();
  app.sandbox.fakeLightning.holdPayments();
  await pasteInvoice(app, { amountSat: 1000 });
  await press('Pay 1,000 sats');

  expect(await screen.findByRole('button', { name: 'Close' })).toBeDisabled();
});

describe('the settings screen', () => {
  async function openSettings(settings) {
    const { application } = await renderApp({ wallet: { settings } });
    navigate('/settings/quick-pay');
    return () => application.settings.store.getState();
  }

  async function saveLimit(text) {
    fireEvent.changeText(await screen.findByLabelText('Daily limit'), text);
    await press('Save limit');
  }

  test('turns quick pay on only after the PIN', async () => {
    const getSettings = await openSettings();
    await press(/^Quick pay/, 'switch');
    await findHeading('Turn on quick pay');
    expect(getSettings().quickPayEnabled).toBe(false);

    await enterPin(TEST_PIN);
    expect(await screen.findByRole('switch', { checked: true })).toBeVisible();
  });

  test('raises the limit only after the PIN', async () => {
    const getSettings = await openSettings({ quickPayEnabled: true });
    await saveLimit('20,000');
    await findHeading('Raise the daily limit');
    expect(getSettings().quickPayDailyLimitSat).toBe(5000);

    await enterPin(TEST_PIN);
    expect(await screen.findByText('20,000 sats')).toBeVisible();
  });

  test('lowers the limit without the PIN', async () => {
    await openSettings({ quickPayEnabled: true });
    await saveLimit('300');

    expect(await screen.findByText('300 sats')).toBeVisible();
    expect(queryButton('Save limit')).toBeNull();
  });
});
