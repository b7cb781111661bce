import { act, fireEvent, screen } from '@testing-library/react-native';

import { redirectSystemPath } from '../../app/+native-intent.js';
import { TEST_MNEMONIC, TEST_PIN } from '../../dev/fixtures/credentials.js';
import { AUTO_LOCK_TIMEOUT_MS } from '../../src/core/security/auto-lock.js';
import { enterPin } from './support/enter-pin.js';
import {
  buildRequest,
  findHeading,
  listSentActivities,
  pasteRequest,
  pressTwice,
  RECIPIENT_ADDRESS,
} from './support/payments.js';
import { press, renderApp } from './support/render-app.js';

const FUNDED_WALLET = { coinAmountsSat: [100_000] };

const findReviewOf = (amountText) => screen.findByLabelText(`Amount, ${amountText} sats`);

describe('Send', () => {
  test('names the type of a typed request', async () => {
    await renderApp({ wallet: {} });
    await press('Send');
    fireEvent.changeText(await screen.findByLabelText('Recipient'), ` ${RECIPIENT_ADDRESS}\n`);

    expect(await screen.findByText('Bitcoin address')).toBeVisible();
  });

  test('warns about pasted secret words and does not show them', async () => {
    await pasteRequest(await renderApp({ wallet: {} }), TEST_MNEMONIC);

    expect(await screen.findByText('These look like a wallet’s secret words')).toBeVisible();
    expect(screen.getByLabelText('Recipient')).toHaveDisplayValue('');
  });

  test('opens once on a double tap', async () => {
    await renderApp({ wallet: {} });
    await pressTwice('Send');
    await press('Close');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });
});

describe('Scan', () => {
  async function scanCode({ services }, text) {
    await screen.findByRole('switch', { name: 'Flashlight' });
    act(() => {
      services.camera.scan(text);
      services.camera.scan(text);
    });
  }

  test('opens Review, and closing it returns to Home', async () => {
    const app = await renderApp({ wallet: FUNDED_WALLET });
    await press('Scan');
    await scanCode(app, buildRequest(7000));
    await findReviewOf('7,000');
    await press('Close');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeVisible();
  });

  test('inside Send names a wrong code and keeps scanning', async () => {
    const app = await renderApp({ wallet: FUNDED_WALLET });
    await press('Send');
    await press('Scan');
    await scanCode(app, 'https://pay.example/menu');
    await screen.findByText('This is a web address');
    await scanCode(app, buildRequest(7000));

    expect(await findReviewOf('7,000')).toBeVisible();
  });

  test('with a blocked camera starts once it is allowed in the phone’s settings', async () => {
    const { services } = await renderApp({ wallet: {} });
    services.camera.setPermission('blocked');
    await press('Scan');
    await press('Open settings');
    expect(services.system.openedUrls).toEqual(['app-settings:']);

    services.camera.setPermission('granted');
    act(() => services.appState.setState('active'));
    expect(await screen.findByRole('switch', { name: 'Flashlight' })).toBeVisible();
  });

  test('says so when the camera does not start', async () => {
    const { services } = await renderApp({ wallet: {} });
    await press('Scan');
    await screen.findByRole('switch', { name: 'Flashlight' });
    act(() => services.camera.fail());

    expect(await findHeading('The camera didn’t start')).toBeVisible();
  });

  test('with a denied camera still pastes', async () => {
    const { services } = await renderApp({ wallet: FUNDED_WALLET });
    services.camera.setPromptAnswer('denied');
    await services.clipboard.setText(buildRequest(7000));
    await press('Scan');
    await findHeading('Allow the camera');
    await press('Paste');

    expect(await findReviewOf('7,000')).toBeVisible();
  });
});

describe('a link', () => {
  function openLinkFromBackground({ services }, url, { awayMs = 0 } = {}) {
    act(() => services.appState.setState('background'));
    services.clock.advance(awayMs);
    act(() => services.links.open(url));
    act(() => services.appState.setState('active'));
  }

  test('reaches Review from the background, marked with its source', async () => {
    openLinkFromBackground(await renderApp({ wallet: FUNDED_WALLET }), buildRequest(7000));

    expect(await findReviewOf('7,000')).toBeVisible();
    expect(screen.getByText('From a link')).toBeVisible();
  });

  test('reaches Review after a cold start and the PIN', async () => {
    const { sandbox, application } = await renderApp({ wallet: FUNDED_WALLET });
    await act(async () => application.security.lock());
    const { encoded } = sandbox.fakeLightning.createPayeeInvoice({ amountSat: 7000 });
    sandbox.services.links.open(`lightning:${encoded}`);
    await renderApp({ sandbox });
    await enterPin(TEST_PIN);

    expect(await findReviewOf('7,000')).toBeVisible();
  });

  test('survives the lock that its own return to the app triggers', async () => {
    const app = await renderApp({ wallet: FUNDED_WALLET });
    openLinkFromBackground(app, buildRequest(7000), { awayMs: AUTO_LOCK_TIMEOUT_MS });
    await enterPin(TEST_PIN);

    expect(await findReviewOf('7,000')).toBeVisible();
  });

  test('replaces a request that is still under review', async () => {
    const app = await renderApp({ wallet: FUNDED_WALLET });
    await pasteRequest(app, buildRequest(5000));
    await findReviewOf('5,000');
    openLinkFromBackground(app, buildRequest(7000));

    expect(await findReviewOf('7,000')).toBeVisible();
    expect(screen.getByText('From a link')).toBeVisible();
  });

  test('that arrives at the PIN prompt does not change what the PIN confirms', async () => {
    const app = await renderApp({ wallet: FUNDED_WALLET });
    await pasteRequest(app, buildRequest(5000));
    await press('Confirm with PIN');
    await findHeading('Send 5,000 sats');
    openLinkFromBackground(app, buildRequest(7000));
    await enterPin(TEST_PIN);
    await findHeading('Sent');
    expect(listSentActivities(app.runtime.hotWallet)).toMatchObject([{ amountSat: 5000 }]);

    await press('Done');
    expect(await findReviewOf('7,000')).toBeVisible();
  });

  test('that is damaged names the cause', async () => {
    openLinkFromBackground(
      await renderApp({ wallet: {} }),
      `bitcoin:${RECIPIENT_ADDRESS}?amount=1,5`,
    );
    expect(await screen.findByText('The requested amount is invalid')).toBeVisible();
  });

  test('never picks a route', () => {
    const path = 'holdfast://settings/wipe';
    expect(redirectSystemPath({ path, initial: true })).toBe('/');
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
  });
});
