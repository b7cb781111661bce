import { getRecipientAddress } from '../../../dev/fixtures/payment-requests.js';

const ADDRESS = getRecipientAddress();
const CHANNEL = { capacitySat: 500_000, localSat: 184_650 };
const COIN_AMOUNTS_SAT = [750_000, 289_000, 50_000, 10_454, 546];
const LONG_NOTE =
  'Deposit for the flat on Rua das Flores, second instalment of three, agreed with the landlord on the phone last Tuesday, to be returned in full at the end of the lease unless something is broken by then';

async function pasteRequest(phone, text) {
  await phone.run(({ services }, clipboardText) => services.clipboard.setText(clipboardText), text);
  await phone.press('Send');
  await phone.press('Paste');
}

function createInvoice(phone, options) {
  return phone.run(
    ({ sandbox }, invoiceOptions) =>
      sandbox.fakeLightning.createPayeeInvoice(invoiceOptions).encoded,
    options,
  );
}

async function setUpTaggedCoins(phone) {
  await phone.setUpWallet({ coinAmountsSat: COIN_AMOUNTS_SAT });
  await phone.run(async ({ runtime }) => {
    const labels = [{ tags: ['Salary'] }, { tags: ['Exchange', '2026'] }, {}, {}, { frozen: true }];
    for (const [index, { outpoint }] of runtime.hotWallet.store.getState().utxos.entries()) {
      await runtime.labels.updateLabel(`coin:${outpoint}`, labels[index]);
    }
  });
}

export async function onchain(phone) {
  await setUpTaggedCoins(phone);
  await phone.press('Send');
  await phone.capture('recipient');
  await phone.fill('Recipient', ADDRESS.slice(0, -1));
  await phone.press('Continue');
  await phone.capture('recipient-error');
  await phone.fill('Recipient', ADDRESS);
  await phone.press('Continue');
  await phone.pressKeys(['4', '2', '0', '000']);
  await phone.capture('amount');
  await phone.press('Review');
  await phone.capture('review');
  await phone.press(/^Custom/, 'radio');
  await phone.fill('Custom fee rate', '0.5');
  await phone.capture('review-custom-fee');
  await phone.press(/^Normal/, 'radio');
  await phone.press(/^Coins/);
  await phone.capture('coin-control-autopilot');
  await phone.press(/^Autopilot/, 'switch');
  await phone.press(/^750,000/, 'checkbox');
  await phone.capture('coin-control');
  await phone.press('Use 1 coin');
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.waitForText('Waiting for a block');
  await phone.capture('success-onchain');
}

export async function onchainProblems(phone) {
  await phone.setUpWallet({ coinAmountsSat: [100_000], channel: CHANNEL });
  await phone.run(({ runtime, services, fixtures }) =>
    fixtures.pairFakeDevice({
      hardware: runtime.hardware,
      hardwareSigner: services.hardwareSigner,
    }),
  );
  const invoice = await createInvoice(phone, { amountSat: 900, createdAtMs: 1e12 });
  const uri = `bitcoin:${ADDRESS}?message=${encodeURIComponent(LONG_NOTE)}&lightning=${invoice}`;
  await phone.run(({ services }, url) => services.links.open(url), uri);
  await phone.waitForText('Paying on-chain');
  await phone.capture('review-fallback');
  await phone.press(/^From, /);
  await phone.capture('source');
  await phone.press(/^Savings, .* on-chain/, 'radio');
  await phone.press('Confirm with PIN');
  await phone.capture('review-high-fee');
  await phone.run(({ sandbox }) => {
    sandbox.chainClient.faults.rejectNextBroadcast = 'mempool min fee not met';
  });
  await phone.press('Pay this fee');
  await phone.enterPin();
  await phone.waitForText('never left your wallet');
  await phone.capture('error-onchain');
  await phone.run(({ sandbox }) => sandbox.setOffline(true));
  await phone.press('Retry');
  await phone.waitForText('It may have been sent');
  await phone.capture('unconfirmed');
}

export async function lightning(phone) {
  await phone.setUpWallet({ channel: CHANNEL, settings: { quickPayEnabled: true } });
  await pasteRequest(phone, await createInvoice(phone, { amountSat: 4200, description: 'Coffee' }));
  await phone.capture('review-lightning');
  await phone.run(({ sandbox }) => {
    sandbox.fakeLightning.failNextPayment('NO_ROUTE');
    sandbox.fakeLightning.holdPayments();
    sandbox.fakeLightning.setRoutingFee(2000);
  });
  await phone.press('Pay 4,200 sats');
  await phone.waitForText('No route found');
  await phone.capture('error-no-route');
  await phone.press('Retry');
  await phone.waitForText('Payment pending');
  await phone.capture('pending');
  await phone.run(({ sandbox: { fakeLightning } }) => {
    fakeLightning.settlePayment(fakeLightning.paymentAttempts[0].paymentHash);
  });
  await phone.waitForText('left today');
  await phone.capture('success-lightning');
  await phone.press('Done');
  await phone.navigate('/settings/quick-pay');
  await phone.capture('quick-pay');
}

export async function lightningProblems(phone) {
  await phone.setUpWallet({ channel: CHANNEL });
  await pasteRequest(phone, await createInvoice(phone, { amountSat: 900, createdAtMs: 1e12 }));
  await phone.capture('invoice-expired');
  await phone.press('Done');
  await pasteRequest(phone, 'tea@pay.example');
  await phone.waitForText('Can’t reach the recipient');
  await phone.capture('lnurl-error');
  await phone.press('Back');
  await phone.fill('Recipient', await createInvoice(phone, { amountSat: 300_000 }));
  await phone.press('Continue');
  await phone.capture('review-insufficient');
  await phone.run(({ sandbox }) => {
    sandbox.fakeLightning.addChannel({ localSat: 400_000, state: 'opening' });
  });
  await phone.waitForText('Your transfer is on its way');
  await phone.capture('review-transfer-pending');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setStatus('starting'));
  await phone.capture('review-getting-ready');
}

export async function scan(phone) {
  await phone.setUpWallet();
  await phone.press('Scan');
  await phone.capture('scan');
  await phone.run(({ services }) => services.camera.scan('https://pay.example/menu'));
  await phone.capture('scan-error');
  await phone.press('Close');
  await phone.run(({ services }) => services.camera.setPermission('blocked'));
  await phone.press('Scan');
  await phone.capture('scan-blocked');
}

export async function coins(phone) {
  await setUpTaggedCoins(phone);
  await phone.navigate('/coins');
  await phone.press(/^289,000/, 'checkbox');
  await phone.capture('coins');
  await phone.press('Tag or freeze 289,000 sats');
  await phone.capture('coin');
}

export async function boost(phone) {
  await phone.setUpWallet({ coinAmountsSat: [100_000] });
  await pasteRequest(phone, ADDRESS);
  await phone.press(/^Max/);
  await phone.press('Review');
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.press('Details');
  await phone.press('Boost');
  await phone.capture('boost-consent');
  await phone.press(/^Take it/, 'switch');
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.waitForText('Boosted');
  await phone.capture('boost-success');
}

export async function largestAmount(phone) {
  await phone.setUpWallet({ coinAmountsSat: [1_234_567_890_123] });
  await pasteRequest(phone, ADDRESS);
  await phone.press(/^Max/);
  await phone.capture('amount-largest');
  await phone.press('Review');
  await phone.press(/^Custom/, 'radio');
  await phone.fill('Custom fee rate', '499.99');
  await phone.capture('review-largest');
  await phone.run(({ sandbox }) => sandbox.setOffline(true));
  await phone.capture('review-offline');
}
