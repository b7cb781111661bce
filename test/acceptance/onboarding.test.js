import { act, screen } from '@testing-library/react-native';

import { TEST_MNEMONIC, TEST_PIN, WRONG_PIN } from '../../dev/fixtures/credentials.js';
import { createSandbox } from '../../dev/sandbox.js';
import { enterPin } from './support/enter-pin.js';
import { answerQuiz, pasteWords, revealWords, setNewPin } from './support/onboarding-steps.js';
import { navigate, press, renderApp } from './support/render-app.js';

const BANNER_NAME = /^Back up your wallet/;

describe('creating a wallet', () => {
  test('after the quiz, Home shows 0 sats and no backup banner', async () => {
    await renderApp();
    await press('Create wallet');
    const words = await revealWords();
    await press('I wrote them down');
    await answerQuiz(words);
    await setNewPin();

    expect(await screen.findByLabelText('Total balance, 0 sats')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
  });

  test('after a skip, the banner stays until the quiz is passed behind the PIN', async () => {
    await renderApp();
    await press('Create wallet');
    await press('Skip for now');
    await setNewPin();
    await press(BANNER_NAME);
    await enterPin(TEST_PIN);
    const words = await revealWords();
    await press('I wrote them down');
    await answerQuiz(words);
    await press('Done');

    expect(await screen.findByLabelText('Total balance, 0 sats')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: BANNER_NAME })).toBeNull();
  });

  test('the words are hidden at first, on a screen that cannot be captured', async () => {
    const { services } = await renderApp();
    await press('Create wallet');
    await screen.findByRole('button', { name: 'Show my words' });
    expect(screen.queryByLabelText(/^Word 1, /, { includeHiddenElements: true })).toBeNull();
    expect(services.screenPrivacy.isProtected()).toBe(true);
  });

  test('the words hide again when the app leaves the foreground', async () => {
    const { services } = await renderApp();
    await press('Create wallet');
    await revealWords();
    act(() => services.appState.setState('inactive'));
    expect(screen.queryByLabelText(/^Word 1, /, { includeHiddenElements: true })).toBeNull();
  });

  test('the quiz names only the word that was wrong', async () => {
    const { application } = await renderApp();
    await press('Create wallet');
    const words = await revealWords();
    await press('I wrote them down');
    const wrongNumber = Number(
      screen.getAllByLabelText(/^Word \d+$/)[1].props['aria-label'].slice(5),
    );
    await answerQuiz(words.with(wrongNumber - 1, 'mistake'));

    expect(await screen.findByRole('alert')).toHaveTextContent(
      `That isn’t word ${wrongNumber}. Check your paper.`,
    );
    expect(application.registry.getWallet('hot').backedUp).toBe(false);
  });

  test('going back and creating again shows the same words', async () => {
    await renderApp();
    await press('Create wallet');
    const words = await revealWords();
    await press('Back');
    await press('Create wallet');
    expect(await revealWords()).toEqual(words);
  });

  test('going back allows a restore instead', async () => {
    const { application } = await renderApp();
    await press('Create wallet');
    await press('Back');
    await press('Restore');
    await pasteWords(TEST_MNEMONIC);
    await press('Restore');
    await setNewPin();
    await screen.findByRole('tab', { name: 'Home' });
    expect(await application.security.vault.readMnemonic()).toBe(TEST_MNEMONIC);
  });
});

describe('setting the PIN', () => {
  async function openSetPin(options) {
    const app = await renderApp(options);
    await press('Create wallet');
    await press('Skip for now');
    return app;
  }

  test('four digits are enough', async () => {
    await openSetPin();
    await enterPin('2580');
    await press('Continue');
    await screen.findByText('Enter it again');
    await enterPin('2580');
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('two different entries start again', async () => {
    await openSetPin();
    await enterPin(TEST_PIN);
    await screen.findByText('Enter it again');
    await enterPin(WRONG_PIN);
    expect(await screen.findByRole('alert')).toHaveTextContent('The PINs didn’t match');
  });

  test('a phone with biometrics offers them', async () => {
    const { application, services } = await openSetPin();
    services.biometrics.setKind('face');
    await setNewPin();
    await press(/^Use /);
    await screen.findByRole('tab', { name: 'Home' });
    expect(application.settings.store.getState().biometrics).toBe(true);
  });

  test('no wallet screen is reachable before the PIN is set', async () => {
    await openSetPin();
    navigate('/settings/backup');
    expect(screen.getByText('Set a PIN')).toBeOnTheScreen();
  });
});

describe('a launch that finds only part of a wallet', () => {
  test('after a reinstall, the existing wallet is offered behind its PIN', async () => {
    const { secureStore } = (await renderApp({ wallet: {} })).services;
    await renderApp({ sandbox: createSandbox({ secureStore }) });
    await press('Use this wallet');
    await enterPin(TEST_PIN);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('after a reinstall, starting over needs an acknowledgement', async () => {
    const { secureStore } = (await renderApp({ wallet: {} })).services;
    await renderApp({ sandbox: createSandbox({ secureStore }) });
    await press('Start over');
    expect(screen.getByRole('button', { name: 'Erase and start over' })).toBeDisabled();
    await press(/^I understand/, 'switch');
    await press('Erase and start over');
    expect(await screen.findByRole('button', { name: 'Create wallet' })).toBeOnTheScreen();
  });

  test('a restore that was left without a PIN asks for the words again', async () => {
    const { sandbox, application } = await renderApp();
    await act(() => application.security.restoreWallet({ mnemonic: TEST_MNEMONIC }));
    await renderApp({ sandbox });
    await press('Enter 12 words');
    await pasteWords(TEST_MNEMONIC);
    await press('Restore');
    expect(await screen.findByText('Set a PIN')).toBeOnTheScreen();
  });

  test('on a new phone with copied data, the words bring the balance back', async () => {
    const { sandbox } = await renderApp({ wallet: { coinAmountsSat: [50_000] } });
    sandbox.services.secureStore.invalidateItems();
    await renderApp({ sandbox });
    await press('Enter 12 words');
    await pasteWords(TEST_MNEMONIC);
    await press('Restore');
    await setNewPin();
    expect(await screen.findByLabelText('Total balance, 50,000 sats')).toBeOnTheScreen();
  });
});
