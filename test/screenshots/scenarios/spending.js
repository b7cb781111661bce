const PEER_URI =
  '02f9308a019258c31049344f85f89d5229b531c845836f99b08601f113bce036f9@node.example:9735';

function mineBlocks(phone, blockCount) {
  return phone.run(async ({ sandbox, runtime }, count) => {
    sandbox.regtestChain.mineBlocks(count);
    await runtime.refresh();
  }, blockCount);
}

export async function firstTransfer(phone) {
  await phone.setUpWallet({ coinAmountsSat: [750_000] });
  await phone.press(/^Spending/);
  await phone.capture('empty');
  await phone.press('Transfer to spending');
  await phone.capture('transfer-intro');
  await phone.press('Continue');
  await phone.pressKeys('100000');
  await phone.capture('transfer-amount');
  await phone.press(/^Peer/);
  await phone.fill('Any other node', `${PEER_URI.slice(0, 66)}@abc.onion:9735`);
  await phone.press('Use this node');
  await phone.capture('transfer-peer');
  await phone.press('Back');
  await phone.press('Review');
  await phone.capture('transfer-review');
  await phone.run(({ sandbox }) => {
    sandbox.fakeLightning.refuseNextChannel(
      'chan size of 0.001 BTC is below min chan size of 0.002 BTC',
    );
  });
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.waitForText('The peer declined');
  await phone.capture('transfer-refused');
  await phone.press('Change amount');
  await phone.press('Review');
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.waitForText('On its way');
  await phone.capture('transfer-opening');
  await mineBlocks(phone, 1);
  await phone.waitForText('Ready to spend');
  await phone.capture('transfer-open');
}

export async function obstacles(phone) {
  await phone.setUpWallet({ mnemonic: null });
  await phone.press('Transfer to spending');
  await phone.capture('transfer-needs-backup');
  await phone.run(async ({ sandbox, runtime, application, fixtures }) => {
    await application.security.markBackedUp();
    await fixtures.fundWallet({ sandbox, runtime }, 400_000, { addressType: 'p2pkh' });
    await runtime.refresh();
  });
  await phone.waitForText('Legacy addresses');
  await phone.capture('transfer-legacy');
  await phone.press('Close');
  await phone.run(({ sandbox }) => {
    sandbox.fakeLightning.addChannel({ localSat: 600, isOutbound: false });
    sandbox.services.notifications.setPermission('denied');
    sandbox.services.appState.setState('active');
  });
  await phone.press(/^Spending/);
  await phone.capture('below-reserve');
  await phone.run(({ sandbox }) =>
    sandbox.fakeLightning.setStatus('unavailable', 'ENGINE_UNSUPPORTED'),
  );
  await phone.capture('unavailable');
}

export async function channels(phone) {
  await phone.setUpWallet({
    coinAmountsSat: [750_000],
    channel: { capacitySat: 500_000, localSat: 184_650, reserveSat: 5000 },
  });
  await phone.run(async ({ services, runtime: { lightning } }) => {
    const peer = services.lightningPeers[1];
    await lightning.requestNotificationPermission();
    await lightning.startTransfer(
      await lightning.quoteTransfer({ peer, amountSat: 150_000, feeRateSatVb: 4 }),
    );
  });
  await phone.press(/^Spending/);
  await phone.capture('channels');
  await phone.press(/^Reserves/);
  await phone.capture('reserves');
  await phone.press('Back');
  await phone.press(/^Lighthouse/);
  await phone.capture('channel-opening');
  await phone.press('Back');
  await phone.press(/^Harbour/);
  await phone.capture('channel');
  await phone.press('Force close');
  await phone.capture('force-close');
  await phone.press('Force close with PIN');
  await phone.enterPin();
  await phone.waitForText('Moving to Savings');
  await mineBlocks(phone, 1);
  await phone.capture('force-closing');
  await phone.press('Done');
  await phone.capture('channel-closing');
  await phone.press('Back');
  await phone.press('Move to savings');
  await phone.capture('move-to-savings');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setPeerConnected(false));
  await phone.capture('move-peer-offline');
}

export async function startingAndOffline(phone) {
  await phone.setUpWallet({ channel: { capacitySat: 500_000, localSat: 184_650 } });
  await phone.press(/^Spending/);
  await phone.run(({ sandbox }) =>
    sandbox.fakeLightning.setRouting({ status: 'syncing', progress: 0.4 }),
  );
  await phone.capture('learning-routes');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setChainSynced(false));
  await phone.capture('catching-up');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setStatus('starting'));
  await phone.capture('starting');
  await phone.run(async ({ sandbox, runtime }) => {
    sandbox.setOffline(true);
    await runtime.chain.refresh();
  });
  await phone.capture('offline');
}

export async function node(phone) {
  await phone.setUpWallet({ coinAmountsSat: [50_000] });
  await phone.navigate('/spending/node');
  await phone.capture('node');
  await phone.press('Approve a peer');
  await phone.capture('approve-peer');
  await phone.press('Scan');
  await phone.capture('approve-peer-scan');
  await phone.press('Scan');
  await phone.fill('Node address', PEER_URI);
  await phone.press('Approve');
  await phone.waitForText('Connected');
  await phone.capture('node-approved');
  await phone.press(/^Add a fee reserve/);
  await phone.capture('fee-reserve-review');
  await phone.press('Confirm with PIN');
  await phone.enterPin();
  await phone.press('Done');
  await phone.capture('fee-reserve-confirming');
}

export async function recovery(phone) {
  await phone.setUpWallet({ coinAmountsSat: [750_000] });
  await phone.run(async ({ sandbox, services, application, runtime, fixtures }) => {
    const { lightning } = runtime;
    const peer = services.lightningPeers[0];
    await lightning.startTransfer(
      await lightning.quoteTransfer({ peer, amountSat: 250_000, feeRateSatVb: 4 }),
    );
    sandbox.regtestChain.mineBlocks(1);
    await runtime.refresh();
    await application.security.wipe();
    await fixtures.setUpWallet({ sandbox, application });
  });
  await phone.waitForText('Total balance');
  await phone.capture('recovery-home');
  await phone.navigate('/recovery');
  await phone.capture('recovery-consent');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setPeerConnected(false));
  await phone.press('Close and recover');
  await phone.enterPin();
  await phone.waitForText('still trying');
  await phone.capture('recovery-unreachable');
  await phone.run(({ sandbox }) => sandbox.fakeLightning.setPeerConnected(true));
  await phone.press('Check again');
  await mineBlocks(phone, 0);
  await phone.waitForText('waiting to confirm');
  await phone.capture('recovery-closing');
  await mineBlocks(phone, 1);
  await mineBlocks(phone, 1);
  await phone.waitForText('Back in Savings');
  await phone.capture('recovery-complete');
  await phone.press('Enter the peer’s address');
  await phone.capture('recovery-peer');
}

export async function recoveryWithoutChannels(phone) {
  await phone.setUpWallet();
  await phone.navigate('/recovery');
  await phone.waitForText('No channels found yet');
  await phone.capture('recovery-empty');
}

export async function stalledServer(phone) {
  await phone.setUpWallet({ channel: { capacitySat: 500_000, localSat: 184_650 } });
  await phone.run(({ sandbox }) => sandbox.fakeLightning.stallServer());
  await phone.capture('stalled-server');
}
