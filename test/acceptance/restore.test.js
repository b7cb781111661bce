import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  REFERENCE_MNEMONIC,
  TEST_MNEMONIC,
  TEST_PASSPHRASE,
} from '../../dev/fixtures/credentials.js';
import { createSandbox } from '../../dev/sandbox.js';
import { INPUT_TIMEOUT_MS } from '../../src/components/onboarding/mnemonic-form.js';
import { pasteWords, setNewPin } from './support/onboarding-steps.js';
import { press, renderApp } from './support/render-app.js';

// The first receive address of the BIP84 test vector.
const REFERENCE_ADDRESS = 'bc1qcr8te4kr609gcawutmrza0j4xv80jy8z306fyu';
const OWN_SERVER_URL = 'https://own.example/api';

async function openRestore(options) {
  const app = await renderApp(options);
  await press('Restore');
  await screen.findByLabelText('Word 1');
  return app;
}

describe('restoring a wallet', () => {
  test('the first receive address is that of the reference wallet', async () => {
    const { services } = await openRestore({ sandbox: createSandbox({ network: 'mainnet' }) });
    await pasteWords(REFERENCE_MNEMONIC);
    await press('Restore');
    await setNewPin();
    await press('Receive');
    await press(/^Copy address/);
    expect(await services.clipboard.getText()).toContain(REFERENCE_ADDRESS);
  });

  test('one changed word shows "Invalid seed phrase" and creates no wallet', async () => {
    const { services } = await openRestore();
    await pasteWords(TEST_MNEMONIC.replace('wave', 'walnut'));
    await userEvent.press(screen.getByRole('button', { name: 'Restore' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid seed phrase.*don’t fit together/);
    expect(services.secureStore.items.size).toBe(0);
  });

  test('a mistyped word is marked, and its near match corrects it', async () => {
    await openRestore();
    await pasteWords(TEST_MNEMONIC.replace('wave', 'wavve'));
    expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid seed phrase.*Word 5 isn’t/);
    expect(screen.getByHintText('Not on the word list')).toBe(screen.getByLabelText('Word 5'));

    await press('wave');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test.each([
    [11, TEST_MNEMONIC.replace(' yellow', '')],
    [24, `${TEST_MNEMONIC} ${TEST_MNEMONIC}`],
  ])('%i words are refused with their count', async (wordCount, text) => {
    await openRestore();
    await pasteWords(text);
    await userEvent.press(screen.getByRole('button', { name: 'Restore' }));
    expect(await screen.findByRole('alert')).toHaveTextContent(
      new RegExp(`^Invalid seed phrase.*That is ${wordCount} words`),
    );
  });

  test('a suggestion completes the word being typed', async () => {
    await openRestore();
    await userEvent.type(screen.getByLabelText('Word 3'), 'saus', { skipBlur: true });
    await press('sausage');
    expect(screen.getByLabelText('Word 3')).toHaveDisplayValue('sausage');
  });

  test('the fields use no autocorrect or autofill', async () => {
    await openRestore();
    for (const field of screen.getAllByLabelText(/^Word \d+$/)) {
      expect(field.props).toMatchObject({
        autoCorrect: false,
        spellCheck: false,
        autoComplete: 'off',
      });
    }
  });

  test('a passphrase with an outer space gets a notice', async () => {
    await openRestore();
    await press('Add a passphrase');
    fireEvent.changeText(screen.getByLabelText('Passphrase'), `${TEST_PASSPHRASE} `);
    expect(screen.getByText(/starts or ends with a space/)).toBeOnTheScreen();
  });

  test('pasted words leave the clipboard once the wallet is restored', async () => {
    const { services } = await openRestore();
    await services.clipboard.setText(TEST_MNEMONIC);
    await press('Paste');
    await press('Restore');
    await screen.findByText('Set a PIN');
    expect(await services.clipboard.getText()).toBe('');
  });

  test('Paste adds a word after the typed ones', async () => {
    const { services } = await openRestore();
    await pasteWords('legal winner');
    await services.clipboard.setText('thank');
    await press('Paste');
    await screen.findByDisplayValue('thank');
    expect(screen.getByLabelText('Word 1')).toHaveDisplayValue('legal');
  });

  test('typed words are cleared after a long time in the background', async () => {
    const { services } = await openRestore();
    await pasteWords(TEST_MNEMONIC);
    act(() => {
      services.appState.setState('background');
      services.clock.advance(INPUT_TIMEOUT_MS);
      services.appState.setState('active');
    });
    expect(screen.getByLabelText('Word 1')).toHaveDisplayValue('');
  });

  test('a server chosen before the restore is the only one contacted', async () => {
    const { services } = await openRestore();
    const createChainClient = jest.spyOn(services, 'createChainClient');
    await pasteWords(TEST_MNEMONIC);
    await press('My server');
    fireEvent.changeText(await screen.findByLabelText('Server address'), OWN_SERVER_URL);
    await press('Test server');
    await press('Use this server');
    await press('Restore');
    await setNewPin();
    await screen.findByText('No bitcoin found');

    const serverUrls = createChainClient.mock.calls.map(([{ serverUrl }]) => serverUrl);
    expect(new Set(serverUrls)).toEqual(new Set([OWN_SERVER_URL]));
  });

  test('leaving asks before it discards typed words', async () => {
    await openRestore();
    await pasteWords('legal winner');
    await press('Back');
    await press('Keep typing');
    expect(screen.getByLabelText('Word 2')).toHaveDisplayValue('winner');
    await press('Back');
    await press('Discard');
    expect(await screen.findByRole('button', { name: 'Create wallet' })).toBeOnTheScreen();
  });

  test('an empty result suggests checking the passphrase', async () => {
    await renderApp({ wallet: { passphrase: TEST_PASSPHRASE } });
    expect(await screen.findByText(/Check your passphrase/)).toBeOnTheScreen();
  });

  test('a failed scan is not shown as an empty wallet', async () => {
    const sandbox = createSandbox();
    sandbox.setOffline(true);
    await renderApp({ sandbox, wallet: {} });
    expect(await screen.findByText('The restore is not finished')).toBeOnTheScreen();
    expect(screen.queryByText(/No bitcoin found|No activity yet/)).toBeNull();
  });

  test('a backup file that is added to the restore is imported', async () => {
    const oldPhone = await renderApp({ wallet: {} });
    await act(() => oldPhone.runtime.labels.updateLabel('tx:1', { note: 'Rent' }));
    await act(() => oldPhone.runtime.backup.exportBackup());

    const app = await openRestore();
    app.services.files.setPickedFile(oldPhone.services.files.sharedFiles[0]);
    await pasteWords(TEST_MNEMONIC);
    await press('Add a backup file');
    await screen.findByRole('button', { name: 'Remove backup file' });
    await press('Restore');
    await setNewPin();
    await screen.findByRole('tab', { name: 'Home' });
    expect(app.runtime.labels.getLabel('tx:1').note).toBe('Rent');
  });
});
