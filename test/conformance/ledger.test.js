import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';

import { base64, hex } from '@scure/base';

import { getWalletPolicy } from '../../src/core/hardware/hardware-signer.js';
import { startLedgerSession } from '../../src/native/ledger/ledger-session.js';
import { readConformanceFile } from './files.js';

// Ledger's ES builds omit file extensions, so Node can load only the CommonJS builds.
const require = createRequire(import.meta.url);
const { openTransportReplayer, RecordStore } = require('@ledgerhq/hw-transport-mocker');
const bitcoinLibrary = require('@ledgerhq/ledger-bitcoin');

const { cases, adaptedCases } = readConformanceFile('vectors/ledger_exchanges.json');
const recordings = [...cases, ...adaptedCases];
const getRecordings = (method) => recordings.filter((recording) => recording.method === method);
const [versionRecording] = getRecordings('getAppAndVersion');

/** Every session begins with the version exchange. The replayer fails on any other byte sent. */
async function replaySession({ exchanges, network = 'regtest' }, operation) {
  const recordStore = RecordStore.fromString(
    [...versionRecording.exchanges, ...exchanges].join('\n'),
  );
  const transport = await openTransportReplayer(recordStore);
  const disconnect = async () => {};
  const result = await operation(
    await startLedgerSession({ bitcoinLibrary, transport, network, disconnect }),
  );
  recordStore.ensureQueueEmpty();
  return result;
}

function getPolicy({ name, descriptorTemplate, keys, hmac }) {
  return { name, descriptorTemplate, keys, registrationProof: hmac && hex.decode(hmac) };
}

test('every recording has a method that is replayed here', () => {
  assert.deepEqual(
    [...new Set(recordings.map(({ method }) => method))],
    ['getAppAndVersion', 'getExtendedPubkey', 'getWalletAddress', 'signPsbt'],
  );
});

test('get_version: the recorded test app is refused on mainnet', async () => {
  await assert.rejects(replaySession({ exchanges: [], network: 'mainnet' }), {
    code: 'DEVICE_APP_CLOSED',
    message: `running app ${versionRecording.expected.name} is not Bitcoin`,
  });
});

for (const { id, inputs, exchanges, expected } of getRecordings('getExtendedPubkey')) {
  test(id, async () => {
    const xpub = await replaySession({ exchanges }, (session) =>
      session.getXpub({ path: inputs.path, isDisplayed: inputs.display }),
    );
    assert.equal(xpub, expected);
  });
}

for (const { id, inputs, exchanges, expected } of getRecordings('getWalletAddress')) {
  test(id, async () => {
    const address = await replaySession({ exchanges }, (session) =>
      session.showAddress({
        policy: getPolicy(inputs),
        isChange: inputs.change === 1,
        index: inputs.addressIndex,
      }),
    );
    assert.equal(address, expected);
  });
}

for (const { id, inputs, exchanges, expected } of getRecordings('signPsbt')) {
  test(id, async () => {
    const signatures = await replaySession({ exchanges }, (session) =>
      session.signPsbt({ policy: getPolicy(inputs), psbt: base64.decode(inputs.psbt) }),
    );
    assert.deepEqual(
      signatures,
      expected.map(({ inputIndex, pubkey, signature }) => ({
        inputIndex,
        publicKey: hex.decode(pubkey),
        signature: hex.decode(signature),
      })),
    );
  });
}

for (const [id, addressType] of [
  ['get_wallet_address_0', 'p2tr'],
  ['sign_psbt_0', 'p2sh-p2wpkh'],
]) {
  test(`a ${addressType} wallet record gives the policy of ${id}`, () => {
    const { descriptorTemplate, keys } = recordings.find((recording) => recording.id === id).inputs;
    const [, fingerprint, path, xpub] = keys[0].match(/^\[(\w{8})(.*)\](.*)$/);
    const wallet = { fingerprint, accounts: [{ addressType, path: `m${path}`, xpub }] };
    assert.deepEqual(getWalletPolicy(wallet), { descriptorTemplate, keys });
  });
}
