import { act, screen, waitFor } from '@testing-library/react-native';

import {
  OTHER_MNEMONIC,
  TEST_MNEMONIC,
  TEST_PIN,
  WRONG_PIN,
} from '../../dev/fixtures/credentials.js';
import { AUTO_LOCK_TIMEOUT_MS } from '../../src/core/security/auto-lock.js';
import { enterPin } from './support/enter-pin.js';
import { pasteWords, setNewPin } from './support/onboarding-steps.js';
import { buildRequest, pasteRequest } from './support/payments.js';
import { navigate, press, renderApp } from './support/render-app.js';

const NEW_PIN = '135790';

async function renderLockedApp(wallet = {}) {
  const app = await renderApp({ wallet });
  act(() => app.application.security.lock());
  await screen.findByRole('button', { name: 'Forgot PIN' });
  return app;
}

async function enterWrongPin(expectedText) {
  await enterPin(WRONG_PIN);
  await screen.findByText(expectedText);
}

async function openWipePrompt() {
  navigate('/settings/wipe');
  await press(/^I understand/, 'switch');
  await press('Wipe wallet');
}

describe('the lock', () => {
  test('a long time in the background closes an open flow', async () => {
    const { services } = await renderApp({ wallet: {} });
    navigate('/backup');
    await enterPin(TEST_PIN);
    await screen.findByRole('button', { name: 'Show my words' });
    act(() => {
      services.appState.setState('background');
      services.clock.advance(AUTO_LOCK_TIMEOUT_MS);
      services.appState.setState('active');
    });
    expect(screen.getByRole('button', { name: 'Forgot PIN' })).toBeOnTheScreen();
    expect(screen.queryByText('Show my words', { includeHiddenElements: true })).toBeNull();
  });

  test('the app switcher shows a cover in place of the wallet', async () => {
    const { services } = await renderApp({ wallet: {} });
    act(() => services.appState.setState('inactive'));
    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    act(() => services.appState.setState('active'));
    expect(screen.queryByTestId('privacy-cover')).toBeNull();
  });

  test('no wallet or onboarding route opens while locked', async () => {
    await renderLockedApp();
    const hrefs = ['/', '/receive', '/send', '/backup', '/settings/wipe', '/confirm-pin'];
    for (const href of [...hrefs, '/write-words', '/set-pin', '/start-over', '/restore']) {
      navigate(href);
      expect(screen.getByRole('button', { name: 'Forgot PIN' })).toBeOnTheScreen();
    }
  });

  test('wrong PINs at Review, Change PIN and, after a restart, Wipe add up to one lockout', async () => {
    const app = await renderApp({
      wallet: { coinAmountsSat: [50_000], settings: { biometrics: true } },
    });
    const { sandbox, services } = app;
    await pasteRequest(app, buildRequest(10_000));
    await press('Confirm with PIN');
    await enterWrongPin(/^4 tries left/);
    await enterWrongPin(/^3 tries left/);
    await press('Close');
    navigate('/settings/change-pin');
    await enterWrongPin(/^2 tries left/);
    await enterWrongPin(/^1 try left/);

    // Biometrics open the restarted app, since the right PIN would reset the counter.
    services.biometrics.setKind('face');
    await renderApp({ sandbox });
    await screen.findByRole('tab', { name: 'Home' });
    await openWipePrompt();
    await enterWrongPin(/^Try again in (1:00|0:\d\d)$/);
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    services.clock.advance(60_000);
    await waitFor(() => expect(screen.getByRole('button', { name: '1' })).toBeEnabled());
  });
});

describe('the PIN', () => {
  test('Change PIN replaces it', async () => {
    const { application } = await renderApp({ wallet: {} });
    navigate('/settings/pin');
    await press('Change PIN');
    await enterPin(TEST_PIN);
    await setNewPin(NEW_PIN);
    await screen.findByText('PIN changed');
    await expect(application.security.pin.verify(NEW_PIN)).resolves.toBeUndefined();
  });

  test('Forgot PIN with the same words keeps the balance', async () => {
    await renderLockedApp({ coinAmountsSat: [50_000] });
    await press('Forgot PIN');
    await pasteWords(TEST_MNEMONIC);
    await press('Continue');
    await setNewPin(NEW_PIN);
    expect(await screen.findByLabelText('Total balance, 50,000 sats')).toBeOnTheScreen();
  });

  test('Forgot PIN refuses other words', async () => {
    await renderLockedApp();
    await press('Forgot PIN');
    await pasteWords(OTHER_MNEMONIC);
    await press('Continue');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^That is a different wallet/);
  });
});

describe('Wipe wallet', () => {
  test('the PIN wipes the phone and leads to Welcome', async () => {
    const { services } = await renderApp({ wallet: { coinAmountsSat: [50_000] } });
    await openWipePrompt();
    await enterPin(TEST_PIN);
    await screen.findByRole('button', { name: 'Create wallet' });
    expect(services.secureStore.items.size + services.database.rows.size).toBe(0);
  });

  test('closing the PIN prompt wipes nothing', async () => {
    const { application } = await renderApp({ wallet: {} });
    await openWipePrompt();
    await press('Close');
    await screen.findByRole('button', { name: 'Wipe wallet' });
    expect(await application.security.vault.readMnemonic()).toBe(TEST_MNEMONIC);
  });

  test('the backup and Move to savings are offered first', async () => {
    await renderApp({
      wallet: { mnemonic: null, channel: { capacitySat: 90_000, localSat: 9000 } },
    });
    navigate('/settings/wipe');
    expect(screen.getByRole('button', { name: /^Back up your 12 words first/ })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Move to savings first/ })).toBeOnTheScreen();
  });

  test('a payment in flight blocks it', async () => {
    const { runtime, sandbox } = await renderApp({
      wallet: { channel: { capacitySat: 90_000, localSat: 50_000 } },
    });
    navigate('/settings/wipe');
    await press(/^I understand/, 'switch');
    sandbox.fakeLightning.holdPayments();
    const { encoded } = sandbox.fakeLightning.createPayeeInvoice({ amountSat: 4200 });
    await act(() => runtime.lightning.pay({ invoice: encoded, maxFeeMsat: 92_000 }));
    expect(screen.getByRole('button', { name: 'Wipe wallet' })).toBeDisabled();
  });
});

test('Search further shows its progress and can be cancelled', async () => {
  await renderApp({ wallet: {} });
  navigate('/settings/search-further');
  await press('Start search');
  await screen.findByRole('progressbar', { name: 'Search progress' });
  await press('Cancel');
  expect(await screen.findByRole('button', { name: 'Continue search' })).toBeOnTheScreen();
});

describe('the backup file in Settings', () => {
  test('it is out of date once a note changes', async () => {
    const { runtime } = await renderApp({ wallet: {} });
    navigate('/settings/backup');
    await press('Export');
    await screen.findByText(/^Up to date/);
    await act(() => runtime.labels.updateLabel('tx:1', { note: 'Rent' }));
    expect(await screen.findByText(/^Out of date/)).toBeOnTheScreen();
  });

  test('a damaged file gets its own message', async () => {
    const { runtime, services } = await renderApp({ wallet: {} });
    await act(() => runtime.backup.exportBackup());
    const { name, bytes } = services.files.sharedFiles[0];
    services.files.setPickedFile({ name, bytes: bytes.subarray(0, -1) });
    navigate('/settings/backup');
    await press('Import');
    expect(await screen.findByRole('alert')).toHaveTextContent(/^This backup is damaged/);
  });

  test('imported quick pay turns on only after the PIN', async () => {
    const { application, runtime } = await renderApp({
      wallet: { settings: { quickPayEnabled: true } },
    });
    const isQuickPayOn = () => application.settings.store.getState().quickPayEnabled;
    await act(() => runtime.backup.exportBackup());
    await act(() => application.settings.update({ quickPayEnabled: false }));
    navigate('/settings/backup');
    await press('Import');
    await press('Use these settings');
    expect(isQuickPayOn()).toBe(false);
    await enterPin(TEST_PIN);
    await waitFor(() => expect(isQuickPayOn()).toBe(true));
  });
});
