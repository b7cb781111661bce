async function openServerScreen(phone) {
  await phone.run((holdfast) => {
    holdfast.electrumServer = holdfast.fixtures.addChainServers(holdfast.sandbox);
  });
  await phone.setUpWallet();
  await phone.navigate('/settings/server');
  await phone.waitForText('Connected');
}

async function testAddress(phone, address, expectedText) {
  await phone.fill('Server address', address);
  await phone.press('Test server');
  await phone.waitForText(expectedText);
}

export async function captureEsplora(phone) {
  await openServerScreen(phone);
  await phone.capture('connected');
  await testAddress(phone, 'http://own.example/api', 'not encrypted');
  await phone.capture('unencrypted');
  await testAddress(phone, 'https://mainnet.example/api', 'Wrong network');
  await phone.capture('wrong-network');
  await testAddress(phone, 'https://behind.example/api', 'blocks behind');
  await phone.capture('behind');
  await phone.fill('Server address', 'https://silent.example/api');
  await phone.run(({ sandbox }) => sandbox.setOffline(true));
  await phone.capture('offline');
  await phone.press('Test server');
  await phone.capture('testing');
}

export async function captureElectrum(phone) {
  await openServerScreen(phone);
  await testAddress(phone, 'ssl://own.example:50002', 'Is this your server?');
  await phone.capture('certificate');
  await phone.press('Trust this certificate');
  await phone.waitForText('This server works');
  await phone.capture('tested');
  await phone.press('Use this server');
  await phone.enterPin();
  await phone.waitForText('Server saved');
  await phone.capture('saved');

  await phone.run(({ electrumServer, runtime }) => {
    electrumServer.faults.fingerprint = 'c4e1'.repeat(16);
    electrumServer.dropConnections();
    return runtime.chain.refresh();
  });
  await phone.capture('certificate-alert');
  await phone.press(/^Check the certificate/);
  await phone.capture('certificate-changed');
}

export async function captureIncompleteBalance(phone) {
  await phone.setUpWallet();
  await phone.run(({ runtime }) => runtime.hotWallet.store.setState({ unreadableAddressCount: 1 }));
  await phone.waitForText('Your balance may be incomplete');
  await phone.capture('incomplete-balance');
}
