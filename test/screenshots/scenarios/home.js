const LONG_NOTE =
  'Deposit for the flat on Rua das Flores, second instalment of three, agreed with the landlady by the phone last Tuesday, to be returned in full at the end of the lease unless something is damaged';

async function setUpHistory(phone) {
  await phone.setUpWallet({
    coinAmountsSat: [750_000, 350_000],
    channel: { capacitySat: 500_000, localSat: 158_150 },
  });
  await phone.run(async ({ sandbox, services, runtime, fixtures }) => {
    const yesterdayMs = services.clock.now() - 24 * 60 * 60 * 1000;
    sandbox.fakeLightning.receivePayment({
      amountSat: 26_500,
      description: 'Dinner split',
      createdAtMs: yesterdayMs,
    });
    const invoice = sandbox.fakeLightning.createPayeeInvoice({
      amountSat: 4200,
      description: 'Coffee',
    });
    await runtime.lightning.pay({ invoice: invoice.encoded, maxFeeMsat: 92_000 });
    const txid = await fixtures.fundWallet({ sandbox, runtime }, 42_000, { isConfirmed: false });
    await runtime.labels.updateLabel(`tx:${txid}`, { note: 'Bike sale', tags: ['Home'] });
  });
  await phone.waitForText('Bike sale');
}

export async function emptyWallet(phone) {
  await phone.setUpWallet({ mnemonic: null });
  await phone.waitForText('No activity yet');
  await phone.capture('empty');
}

export async function history(phone) {
  await setUpHistory(phone);
  await phone.capture('history');
  await phone.press(/^Bike sale/);
  await phone.capture('detail-pending');
  await phone.press('Add tag');
  await phone.capture('detail-new-tag');
  await phone.press('Back');
  await phone.press(/^Coffee/);
  await phone.capture('detail-lightning');
  await phone.press('Back');
  await phone.press(/^Savings/);
  await phone.capture('savings');
  await phone.press('Back');
  await phone.press('Search activity');
  await phone.capture('search');
  await phone.fill('Search activity', 'pizza');
  await phone.capture('search-empty');
}

export async function offline(phone) {
  await setUpHistory(phone);
  await phone.run(async ({ sandbox, services, runtime }) => {
    sandbox.setOffline(true);
    services.clock.advance(2 * 60 * 60 * 1000);
    await runtime.refresh();
  });
  await phone.waitForText('Offline');
  await phone.capture('offline');
}

export async function largestAmount(phone) {
  await phone.setUpWallet();
  await phone.run(async ({ sandbox, runtime, fixtures }, note) => {
    const txid = await fixtures.fundWallet({ sandbox, runtime }, 1000);
    await runtime.labels.updateLabel(`tx:${txid}`, { note });
    // The regtest faucet does not hold every bitcoin.
    const amountSat = 2_100_000_000_000_000;
    runtime.hotWallet.store.setState(({ activities }) => ({
      balanceSat: amountSat,
      activities: [{ ...activities[0], amountSat }],
    }));
  }, LONG_NOTE);
  await phone.capture('largest-amount');
  await phone.press(/^Deposit/);
  await phone.capture('largest-amount-detail');
}
