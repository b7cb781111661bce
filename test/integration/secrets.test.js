import assert from 'node:assert/strict';
import { after, mock, test } from 'node:test';
import { inspect } from 'node:util';
import { inflateRawSync } from 'node:zlib';

import { TEST_MNEMONIC, TEST_PIN, WRONG_PIN } from '../../dev/fixtures/credentials.js';
import { pairFakeDevice } from '../../dev/fixtures/hardware-wallet.js';
import { setUpWallet } from '../../dev/fixtures/wallet.js';
import { createSandbox } from '../../dev/sandbox.js';
import { createApplication } from '../../src/core/application.js';
import { deriveBackupKey, openEnvelope } from '../../src/core/backup/backup-envelope.js';
import { createEsploraClient } from '../../src/core/chain/esplora-client.js';
import { createSeedSigner } from '../../src/core/onchain/seed-signer.js';
import { deriveMasterKey, deriveSeed } from '../../src/core/seed/derivation.js';

const PASSPHRASE = 'a passphrase that appears nowhere else';
const network = 'regtest';

/** Takes a wallet through everything that touches a secret, and records what leaves secure storage. */
async function recordWalletUse() {
  const sandbox = createSandbox();
  const { services, chainClient } = sandbox;
  const writes = ['database', 'lightningDatabase'].map((name) =>
    mock.method(services[name], 'commit'),
  );
  writes.push(mock.method(services.cacheStorage, 'setItem'));
  const logs = ['log', 'info', 'warn', 'error', 'debug'].map((name) => mock.method(console, name));
  const fetch = mock.fn(chainClient.fetch);
  services.createChainClient = ({ serverUrl }) =>
    createEsploraClient({ baseUrl: serverUrl, fetch, limits: { windowMs: 0 } });

  const application = createApplication(services);
  after(application.stop);
  await application.start();
  const { security, settings, registry } = application;
  const errors = [];
  const recordError = (error) => errors.push(error);

  await security.restoreWallet({ mnemonic: `${TEST_MNEMONIC} zoo` }).catch(recordError);
  const runtime = await setUpWallet(
    { sandbox, application },
    {
      passphrase: PASSPHRASE,
      coinAmountsSat: [90_000],
      channel: { capacitySat: 50_000, localSat: 0 },
    },
  );
  const { hotWallet, hardware, lightning, labels, backup } = runtime;
  await pairFakeDevice({ hardware, hardwareSigner: services.hardwareSigner, name: 'Cold storage' });
  await lightning.createInvoice({ amountSat: 1000, note: 'Lunch' });
  const { address } = await hotWallet.getReceiveAddress({ addressType: 'p2tr' });
  const plan = await hotWallet.planSend({
    recipientAddress: address,
    amountSat: 9000,
    feeRateSatVb: 2,
  });
  const signed = await hotWallet.signPlan(
    plan,
    createSeedSigner({ vault: security.vault, network }),
  );
  await hotWallet.broadcastSigned(signed);
  await labels.updateLabel(`tx:${signed.txid}`, { note: 'Rent' });
  await runtime.refresh();
  await security.pin.verify(WRONG_PIN).catch(recordError);
  await security.resetPin({ mnemonic: TEST_MNEMONIC, newPin: TEST_PIN }).catch(recordError);
  await backup.exportBackup();

  const seed = await deriveSeed(TEST_MNEMONIC, PASSPHRASE);
  const backupKey = deriveBackupKey(seed, network);
  const { chunks } = await openEnvelope({ backupKey, bytes: services.files.sharedFiles[0].bytes });
  const listArguments = (mocks) =>
    mocks.flatMap(({ mock: { calls } }) => calls.map((call) => call.arguments));
  const observables = [security, security.pin, settings, registry, hotWallet, lightning, backup];

  return {
    outputs: {
      'non-secure stores': toText(listArguments(writes)),
      "the backup file's plaintext": inflateRawSync(Buffer.concat(chunks)).toString(),
      'logs and errors': toText([listArguments(logs), errors]),
      'server requests': toText(listArguments([fetch])),
      'observable state': toText(observables.map(({ store }) => store.getState())),
    },
    secrets: await listSecrets({ seed, backupKey, application }),
    xpubs: registry.store
      .getState()
      .wallets.flatMap(({ accounts }) => accounts.map(({ xpub }) => xpub)),
  };
}

async function listSecrets({ seed, backupKey, application: { security, services } }) {
  const masterKey = deriveMasterKey(seed, network);
  const { pinHash } = JSON.parse(services.secureStore.items.get('pin').value).data;
  const { keys } = await security.vault.getEngineSecrets();
  const { nodeId: _publicNodeId, ...privateKeys } = keys;
  const secretBytes = [
    ...[TEST_MNEMONIC, PASSPHRASE, seed, backupKey, masterKey.privateKey].map((value) =>
      Buffer.from(value),
    ),
    ...[pinHash, ...Object.values(privateKeys)].map((hex) => Buffer.from(hex, 'hex')),
  ];
  return [
    'sausage',
    PASSPHRASE,
    masterKey.privateExtendedKey,
    ...secretBytes.flatMap((bytes) => [
      bytes.toString('hex'),
      bytes.toString('base64'),
      bytes.join(),
    ]),
  ];
}

/** All of `value` on one line, with byte arrays as comma-separated numbers. */
function toText(value) {
  const options = {
    depth: null,
    maxArrayLength: null,
    maxStringLength: null,
    breakLength: Infinity,
    compact: true,
  };
  return inspect(value, options).replaceAll(/(?<=\d),\s+(?=\d)/g, ',');
}

const { outputs, secrets, xpubs } = await recordWalletUse();

test('the recording holds what the wallet did', () => {
  assert.match(outputs['non-secure stores'], /Rent/);
  assert.match(outputs["the backup file's plaintext"], /Cold storage/);
  assert.match(outputs['logs and errors'], /WALLET_MISMATCH/);
  assert.match(outputs['server requests'], /POST/);
  assert.ok(outputs['observable state'].includes(xpubs[0]));
});

for (const [name, text] of Object.entries(outputs)) {
  test(`no mnemonic, passphrase, seed, key or PIN hash is in ${name}`, () => {
    assert.deepEqual(
      secrets.filter((secret) => text.includes(secret)),
      [],
    );
  });
}

test('no xpub reaches the server', () => {
  assert.deepEqual(
    xpubs.filter((xpub) => outputs['server requests'].includes(xpub)),
    [],
  );
});
