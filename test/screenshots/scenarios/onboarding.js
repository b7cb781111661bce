import { TEST_MNEMONIC, TEST_PASSPHRASE, WRONG_PIN } from '../../../dev/fixtures/credentials.js';

export async function create(phone) {
  await phone.run(({ services }) => services.biometrics.setKind('face'));
  await phone.capture('welcome');
  await phone.press('Create wallet');
  await phone.waitForText('Show my words');
  await phone.capture('words-hidden');
  await phone.press('Show my words');
  await phone.capture('words');
  await phone.press('I wrote them down');
  await phone.capture('quiz');
  await phone.press('Check');
  await phone.capture('quiz-wrong');
  await phone.press('Start again');
  await phone.press('Skip for now');
  await phone.pressKeys('482');
  await phone.capture('set-pin');
  await phone.pressKeys('916');
  await phone.waitForText('Enter it again');
  await phone.enterPin(WRONG_PIN);
  await phone.capture('set-pin-mismatch');
  await phone.enterPin();
  await phone.waitForText('Enter it again');
  await phone.enterPin();
  await phone.waitForText('Not now');
  await phone.capture('biometrics');
}

export async function restore(phone) {
  await phone.press('Restore');
  await phone.capture('restore-empty');
  await phone.fill('Word 1', 'le');
  await phone.capture('restore-suggestions');
  await phone.press('leaf');
  await phone.fill('Word 1', TEST_MNEMONIC.replace('sausage', 'sausege'));
  await phone.waitForText('Invalid seed phrase');
  await phone.capture('restore-unknown-word');
  await phone.fill('Word 1', TEST_MNEMONIC.replace('sausage', 'mushroom'));
  await phone.capture('restore-checksum');
  await phone.fill('Word 1', TEST_MNEMONIC);
  await phone.run(({ services }) =>
    services.files.setPickedFile({ name: 'backup-2026-03-01.holdfast', bytes: new Uint8Array(9) }),
  );
  await phone.press('Add a backup file');
  await phone.press('Add a passphrase');
  await phone.fill('Passphrase', `${TEST_PASSPHRASE} `);
  await phone.press('Show passphrase');
  await phone.capture('restore-passphrase');
  await phone.press('Back');
  await phone.capture('restore-discard');
}

export async function storedWallet(phone) {
  await phone.setUpWallet();
  await phone.run(async ({ application, services }) => {
    application.security.lock();
    await application.stop();
    await services.database.clear();
    await application.registry.load();
    await application.security.reload();
  });
  await phone.capture('existing-wallet');
  await phone.press('Start over');
  await phone.capture('start-over');
  await phone.press('Back');
  await phone.press('Use this wallet');
  await phone.waitForText('Forgot PIN');
  await phone.run(async ({ application, services }) => {
    services.secureStore.invalidateItems();
    await application.security.reload();
  });
  await phone.capture('words-required');
}

export async function pinMissing(phone) {
  await phone.run(async ({ application: { security } }, mnemonic) => {
    await security.restoreWallet({ mnemonic });
    security.lock();
  }, TEST_MNEMONIC);
  await phone.waitForText('no PIN yet');
  await phone.capture('pin-missing');
  await phone.press('Enter 12 words');
  await phone.capture('pin-missing-words');
  await phone.run(({ services }) => services.appState.setState('inactive'));
  await phone.capture('privacy-cover');
}
