import { TEST_PASSPHRASE, WRONG_PIN } from '../../../dev/fixtures/credentials.js';

export async function lock(phone) {
  await phone.run(({ services }) => {
    services.biometrics.setKind('face');
    services.biometrics.setRecognized(false);
  });
  await phone.setUpWallet({ settings: { biometrics: true } });
  await phone.navigate('/settings/pin');
  await phone.capture('pin-settings');
  await phone.press('Lock now');
  await phone.pressKeys('000');
  await phone.capture('unlock');
  await phone.pressKeys('000');
  await phone.waitForText('Wrong PIN');
  await phone.capture('unlock-wrong');
  for (const remainingText of ['3 tries', '2 tries', '1 try', 'Try again in']) {
    await phone.enterPin(WRONG_PIN);
    await phone.waitForText(remainingText);
  }
  await phone.capture('lockout');
  await phone.press('Forgot PIN');
  await phone.capture('forgot-pin');
}

export async function backup(phone) {
  await phone.setUpWallet({ passphrase: TEST_PASSPHRASE });
  await phone.capture('restore-empty-result');
  await phone.navigate('/settings/backup');
  await phone.capture('backup-settings');
  await phone.run(async ({ application: { settings }, runtime }) => {
    await runtime.labels.updateLabel('tx:1', { note: 'Rent' });
    await settings.update({ quickPayEnabled: true, serverUrl: 'ssl://node.example.com:50002' });
    await runtime.backup.exportBackup();
    await settings.update(settings.defaults);
  });
  await phone.press('Import');
  await phone.waitForText('Backup imported');
  await phone.capture('backup-imported');
  await phone.press('Use these settings');
  await phone.capture('confirm-pin');
  await phone.enterPin();
  await phone.press('Show and check');
  await phone.enterPin();
  await phone.press('Show my words');
  await phone.capture('words-with-passphrase');
}

export async function scan(phone) {
  await phone.run(({ sandbox }) => sandbox.setOffline(true));
  await phone.setUpWallet();
  await phone.capture('restore-failed');
  await phone.run(({ runtime }) => {
    const scan = { status: 'scanning', checkedAddressCount: 84, progress: 0.52 };
    runtime.hotWallet.store.setState({ scan });
  });
  await phone.capture('restore-scanning');
  await phone.run(async ({ sandbox, runtime }) => {
    sandbox.setOffline(false);
    await runtime.refresh();
  });
  await phone.navigate('/settings/search-further');
  await phone.capture('search-further');
  await phone.press('Start search');
  await phone.waitForText('Searching');
  await phone.capture('searching');
}

export async function wipe(phone) {
  await phone.setUpWallet({
    mnemonic: null,
    coinAmountsSat: [1_100_000],
    channel: { capacitySat: 500_000, localSat: 184_650 },
  });
  await phone.navigate('/settings/wipe');
  await phone.capture('wipe');
  await phone.run(async ({ sandbox: { fakeLightning }, runtime }) => {
    fakeLightning.holdPayments();
    const { encoded } = fakeLightning.createPayeeInvoice({ amountSat: 4200 });
    await runtime.lightning.pay({ invoice: encoded, maxFeeMsat: 92_000 });
  });
  await phone.capture('wipe-blocked');
}
