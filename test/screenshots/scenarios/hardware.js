const RECIPIENT_ADDRESS = 'bcrt1qw508d6qejxtdg4y5r3zarvary0c5xw7kygt080';

function configureDevice(phone, changes) {
  return phone.run(({ services }, state) => services.hardwareSigner.configure(state), changes);
}

/** Pairs a hidden and a standard wallet, funds both, and leaves the standard one open. */
async function setUpHardwareWallets(phone) {
  await phone.setUpWallet({ coinAmountsSat: [350_000] });
  await phone.run(async ({ sandbox, services, runtime, fixtures, waitUntil }) => {
    const device = { hardware: runtime.hardware, hardwareSigner: services.hardwareSigner };
    const wallets = [
      [{ name: 'Inheritance', passphrase: fixtures.TEST_PASSPHRASE }, 21_000_000],
      [{ name: 'Cold storage' }, 8_400_000],
    ];
    for (const [options, amountSat] of wallets) {
      const { id } = await fixtures.pairFakeDevice({ ...device, ...options });
      const wallet = await waitUntil(() => runtime.onchainWallets.store.getState().walletsById[id]);
      await fixtures.fundWallet({ sandbox, runtime }, amountSat, { wallet });
    }
  });
}

export async function pairing(phone) {
  await phone.setUpWallet();
  await phone.navigate('/settings/devices');
  await phone.capture('no-devices');
  await phone.press('Pair a device');
  await phone.capture('intro');
  await configureDevice(phone, { bluetooth: 'denied' });
  await phone.press('Search for devices');
  await phone.capture('permission-denied');
  for (const [name, state] of [
    ['bluetooth-off', { bluetooth: 'off' }],
    ['none-found', { bluetooth: 'on', isInRange: false }],
    ['search', { isInRange: true, isLocked: true }],
  ]) {
    await configureDevice(phone, state);
    await phone.press('Retry');
    await phone.capture(name);
  }
  await phone.press(/^Nano X/);
  await phone.capture('locked');
  for (const [name, state] of [
    ['app-closed', { isLocked: false, isAppOpen: false }],
    ['setup', { isAppOpen: true }],
  ]) {
    await configureDevice(phone, state);
    await phone.press('Retry');
    await phone.capture(name);
  }
  await phone.press('Add wallet');
  await phone.capture('paired');
  await phone.press('Add a hidden wallet');
  await phone.capture('hidden-intro');
  await phone.press('Connect');
  await phone.capture('hidden-not-open');
}

export async function management(phone) {
  await setUpHardwareWallets(phone);
  await phone.capture('home');
  await phone.navigate('/settings/devices');
  await phone.capture('devices');
  await phone.press(/^Nano X/);
  await phone.capture('device');
  await phone.press(/^Inheritance/);
  await phone.capture('wallet');
  await phone.press('Wallet details');
  await phone.capture('wallet-details');
  await phone.press('Rename wallet');
  await phone.capture('rename');
  await phone.press('Back');
  await phone.press('Forget wallet');
  await phone.capture('forget');
}

export async function verification(phone) {
  await setUpHardwareWallets(phone);
  await configureDevice(phone, { isAutoApproving: false });
  await phone.press('Receive');
  await phone.press('Hardware', 'tab');
  await phone.capture('verify');
  await phone.press('Show on device');
  await phone.capture('verify-other-wallet');
  await phone.press('Cold storage', 'radio');
  await phone.press('Show on device');
  await phone.waitForText('Compare the address');
  await phone.capture('verify-compare');
  await phone.run(({ services }) => services.hardwareSigner.approve());
  await phone.capture('verified');
}

export async function approval(phone) {
  await setUpHardwareWallets(phone);
  await configureDevice(phone, { isAutoApproving: false });
  await phone.run(
    ({ services }, text) => services.clipboard.setText(text),
    `bitcoin:${RECIPIENT_ADDRESS}?amount=0.0042`,
  );
  await phone.press(/^Cold storage/);
  await phone.press('Send');
  await phone.press('Paste');
  await phone.press(/on device/);
  await phone.waitForText('Approve on your device');
  await phone.capture('approve');
  await phone.run(({ services }) => services.hardwareSigner.disconnect());
  await phone.capture('approve-disconnected');
}
