const CHANNEL = { capacitySat: 500_000, localSat: 184_650 };
const LONG_NOTE =
  'Deposit for the flat on Rua das Flores, second instalment of three, agreed with the landlady by the phone last Tuesday, to be returned in full at the end of the lease unless something is damaged';

async function editRequest(phone, amountDigits, note) {
  await phone.press('Edit amount and note');
  await phone.pressKeys(amountDigits);
  await phone.fill('Note', note);
}

export async function lightning(phone) {
  await phone.setUpWallet({ channel: CHANNEL });
  await phone.press('Receive');
  await phone.waitForText('Expires in');
  await phone.capture('any-amount');
  await editRequest(phone, '25000', 'Dinner split');
  await phone.capture('edit');
  await phone.press('Show request');
  await phone.waitForText('Expires in');
  await phone.capture('unified');
  await phone.run(({ services }) => services.clock.advance(25 * 60 * 60 * 1000));
  await phone.waitForText('Request expired');
  await phone.capture('expired');
  await phone.press('Renew request');
  await phone.press('Copy invoice only');
  await phone.run(async ({ sandbox, services }) => {
    sandbox.fakeLightning.receivePayment({ invoice: await services.clipboard.getText() });
  });
  await phone.waitForText('Payment received');
  await phone.capture('received-lightning');
}

export async function fallbacks(phone) {
  await phone.setUpWallet({ channel: CHANNEL });
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setStatus('starting'));
  await phone.press('Receive');
  await phone.capture('getting-ready');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setStatus('ready'));
  await editRequest(phone, '900000', '');
  await phone.press('Show request');
  await phone.capture('over-capacity');
  await phone.run(async ({ sandbox, runtime }) => {
    sandbox.setOffline(true);
    await runtime.refresh();
  });
  await phone.capture('offline');
}

export async function onchain(phone) {
  await phone.setUpWallet();
  await phone.press('Receive');
  await phone.capture('address');
  await phone.press('Lightning', 'tab');
  await phone.capture('no-capacity');
  await phone.press('On-chain', 'tab');
  await editRequest(phone, '2100000000000000', LONG_NOTE);
  await phone.press('Show request');
  await phone.capture('largest-amount');
  await phone.run(async (holdfast) => {
    await holdfast.fixtures.fundWallet(holdfast, 42_000, { isConfirmed: false });
  });
  await phone.waitForText('Payment received');
  await phone.capture('received-onchain');
}
