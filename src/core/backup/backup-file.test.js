import assert from 'node:assert/strict';
import { createDecipheriv, createHash, hkdfSync } from 'node:crypto';
import { test } from 'node:test';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import fc from 'fast-check';

import { FIAT_CODES } from '../constants.js';
import { deriveAccounts } from '../seed/derivation.js';
import { deriveBackupKey, MAX_FILE_BYTE_COUNT, sealEnvelope } from './backup-envelope.js';
import { decodeBackupFile, encodeBackupFile, pickBackupFile } from './backup-file.js';
import { formatRecords } from './backup-records.js';

const HEADER_BYTE_COUNT = 49;
const SEALED_CHUNK_BYTE_COUNT = 16_400;

const seed = new Uint8Array(64).fill(7);
const network = 'regtest';
const backupKey = deriveBackupKey(seed, network);
const hashText = (text) => createHash('sha256').update(String(text)).digest('hex');

const CONTENTS = {
  createdAt: '2026-03-01T12:00:00.000Z',
  settings: {
    addressType: 'p2tr',
    autopilotStrategy: null,
    fiatCode: 'EUR',
    widgetsShowBalance: false,
    quickPayEnabled: true,
    quickPayDailyLimitSat: 20_000,
    server: { url: 'ssl://node.example:50002', certificateFingerprint: null },
  },
  hotWalletName: 'Savings',
  wallets: [
    {
      id: 'hardware-0123456789abcdef',
      name: 'Cold storage',
      kind: 'hardware',
      addressType: 'p2pkh',
      backedUp: true,
      createdAt: '2026-02-01T12:00:00.000Z',
      deviceId: 'AA:BB',
      hasPassphrase: false,
      origin: 'restored',
      fingerprint: '01020304',
      accounts: (await deriveAccounts(seed, network)).slice(0, 1),
    },
  ],
  devices: [{ id: 'AA:BB', label: 'Desk', model: 'Nano X', fingerprint: '01020304' }],
  labels: [[`tx:${hashText(0)}`, { note: 'Rent 🏠', tags: ['Home'], frozen: false }]],
  lightning: {
    version: 1,
    channels: [],
    peers: [{ nodeId: `02${hashText(1)}`, port: 9735, host: '192.0.2.1' }],
    payments: [],
  },
};
const LARGE_CONTENTS = {
  ...CONTENTS,
  labels: Array.from({ length: 10_000 }, (_, index) => [
    `tx:${hashText(index)}`,
    { note: `Payment ${index} – café`, tags: ['Shop'], frozen: index % 2 === 0 },
  ]),
};

const encode = (contents) => encodeBackupFile({ seed, network, contents });
const decode = (bytes) => decodeBackupFile({ seed, network, bytes });
const smallFile = await encode(CONTENTS);
const largeFile = await encode(LARGE_CONTENTS);
const validLines = [...formatRecords(CONTENTS)];

/** An authentic file around any content, as only a holder of the words could make it. */
function sealContent(content, options) {
  const contentByteCount = Buffer.byteLength(content);
  return sealEnvelope({
    backupKey,
    payload: deflateRawSync(content),
    contentByteCount,
    ...options,
  });
}

const sealLines = (lines) => sealContent(lines.map((line) => `${line}\n`).join(''));

test('10,000 labels survive the round trip', async () => {
  assert.deepEqual(await decode(largeFile), LARGE_CONTENTS);
});

test('the documented format can be read with OpenSSL and zlib alone', () => {
  const deriveKey = (key, salt, info) => Buffer.from(hkdfSync('sha256', key, salt, info, 32));
  const header = smallFile.subarray(0, HEADER_BYTE_COUNT);
  const walletKey = deriveKey(seed, '', 'holdfast/backup/regtest');
  const fileKey = deriveKey(walletKey, header.subarray(13, 29), 'file key');
  const nonce = Buffer.from('000000000000000000000001', 'hex');
  const decipher = createDecipheriv('chacha20-poly1305', fileKey, nonce, { authTagLength: 16 });
  decipher.setAAD(header).setAuthTag(smallFile.subarray(-16));
  const payload = decipher.update(smallFile.subarray(HEADER_BYTE_COUNT, -16));
  decipher.final();
  assert.deepEqual(inflateRawSync(payload).toString().trimEnd().split('\n'), validLines);
});

test('two exports of the same contents share no salt or key check', async () => {
  const otherFile = await encode(CONTENTS);
  assert.notDeepEqual(otherFile.subarray(13, 29), smallFile.subarray(13, 29));
  assert.notDeepEqual(otherFile.subarray(29, 45), smallFile.subarray(29, 45));
});

test('fields outside the format are not exported', async () => {
  const settings = { ...CONTENTS.settings, pinHash: 'secret', biometrics: true };
  assert.deepEqual(await decode(await encode({ ...CONTENTS, settings })), CONTENTS);
});

test('decoding a large file lets timers run', async () => {
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true), 0);
  await decode(largeFile);
  assert.equal(hasTimerRun, true);
});

test("another wallet's file is refused as such", async () => {
  await assert.rejects(decodeBackupFile({ seed: new Uint8Array(64), network, bytes: smallFile }), {
    code: 'BACKUP_WALLET_MISMATCH',
  });
});

test("another network's file is refused as another wallet's", async () => {
  await assert.rejects(decodeBackupFile({ seed, network: 'mainnet', bytes: smallFile }), {
    code: 'BACKUP_WALLET_MISMATCH',
  });
});

test('a newer version is refused as such', async () => {
  await assert.rejects(decode(await sealContent('', { version: 2 })), {
    code: 'BACKUP_VERSION_UNSUPPORTED',
  });
});

test('a file of another format is refused as such', async () => {
  await assert.rejects(decode(Buffer.from('%PDF-1.7')), { code: 'BACKUP_FORMAT_UNKNOWN' });
});

test('a file that expands past 50 MB is refused as too large', async () => {
  await assert.rejects(decode(await sealContent(Buffer.alloc(50_000_001))), {
    code: 'BACKUP_TOO_LARGE',
  });
});

test('a file that expands past its declared size is refused as damaged', async () => {
  const bytes = await sealContent(Buffer.alloc(5_000_000), { contentByteCount: 1000 });
  await assert.rejects(decode(bytes), { code: 'BACKUP_CORRUPT', message: /exceeds/ });
});

test('an oversized file is refused before it is read', async () => {
  const file = { name: 'film.mp4', byteCount: MAX_FILE_BYTE_COUNT + 1, readBytes: assert.fail };
  await assert.rejects(pickBackupFile({ pickFile: async () => file }), {
    code: 'BACKUP_TOO_LARGE',
  });
});

test('a changed byte anywhere after the magic value is reported as damage', async () => {
  for (let offset = 8; offset < smallFile.length; offset += 1) {
    const bytes = smallFile.with(offset, smallFile[offset] ^ 1);
    await assert.rejects(decode(bytes), { code: 'BACKUP_CORRUPT' }, `offset ${offset}`);
  }
});

test('a file cut at any length after the magic value is reported as damage', async () => {
  for (let length = 8; length < smallFile.length; length += 1) {
    const bytes = smallFile.subarray(0, length);
    await assert.rejects(decode(bytes), { code: 'BACKUP_CORRUPT' }, `length ${length}`);
  }
});

test('a file cut between two chunks fails authentication', async () => {
  const bytes = largeFile.subarray(0, HEADER_BYTE_COUNT + 2 * SEALED_CHUNK_BYTE_COUNT);
  await assert.rejects(decode(bytes), { code: 'BACKUP_CORRUPT', message: /authentication/ });
});

const INVALID_RECORDS = {
  'a line that is not JSON': '{',
  'an unknown record type': '["__proto__",{}]',
  'a label with an oversized note': JSON.stringify([
    'label',
    ['tx:1', { note: 'x'.repeat(201), tags: [], frozen: false }],
  ]),
  "a wallet with the hot wallet's id": JSON.stringify([
    'wallet',
    { ...CONTENTS.wallets[0], id: 'hot' },
  ]),
  'an unencrypted server': JSON.stringify([
    'settings',
    { ...CONTENTS.settings, server: { url: 'http://node.example', certificateFingerprint: null } },
  ]),
  'an item of no Lightning list': '["lightningItem",["constructor",1]]',
  'an oversized line': JSON.stringify(['lightningItem', ['peers', 'x'.repeat(70_000)]]),
};

for (const [name, line] of Object.entries(INVALID_RECORDS)) {
  test(`a file with ${name} is refused`, async () => {
    await assert.rejects(decode(await sealLines([...validLines, line])), {
      code: 'BACKUP_CORRUPT',
    });
  });
}

test('a file without settings is refused', async () => {
  const lines = validLines.filter((line) => !line.startsWith('["settings"'));
  await assert.rejects(decode(await sealLines(lines)), { code: 'BACKUP_CORRUPT' });
});

test('property: any labels and settings survive the round trip', async () => {
  const createText = (maxLength) => fc.string({ unit: 'binary', maxLength, size: 'max' });
  const label = fc.tuple(
    fc.nat().map((index) => `tx:${hashText(index)}`),
    fc.record(
      { note: createText(100), tags: fc.array(createText(15)), frozen: fc.boolean() },
      { noNullPrototype: true },
    ),
  );
  const property = fc.asyncProperty(
    fc.array(label, { maxLength: 300, size: 'max' }),
    fc.constantFrom(...FIAT_CODES),
    async (labels, fiatCode) => {
      const contents = { ...CONTENTS, labels, settings: { ...CONTENTS.settings, fiatCode } };
      assert.deepEqual(await decode(await encode(contents)), contents);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 30 });
});

async function isDecodedOrRefused(bytes) {
  return decode(bytes).then(
    (contents) => Array.isArray(contents.labels),
    (error) => error.name === 'WalletError',
  );
}

test('fuzz: any bytes give contents or a WalletError', async () => {
  const property = fc.asyncProperty(fc.nat(60), fc.uint8Array(), (prefixLength, suffix) =>
    isDecodedOrRefused(Buffer.concat([smallFile.subarray(0, prefixLength), suffix])),
  );
  await fc.assert(property, { seed: 4, numRuns: 500 });
});

test('fuzz: any authentic payload gives contents or a WalletError', async () => {
  const payloads = fc.uint8Array({ maxLength: 300, size: 'max' });
  const property = fc.asyncProperty(payloads, fc.nat(1000), async (payload, contentByteCount) =>
    isDecodedOrRefused(await sealEnvelope({ backupKey, payload, contentByteCount })),
  );
  await fc.assert(property, { seed: 4, numRuns: 500 });
});

test('fuzz: any authentic record gives contents or a WalletError', async () => {
  const types = fc.constantFrom(...validLines.map((line) => JSON.parse(line)[0]));
  const property = fc.asyncProperty(types, fc.jsonValue(), async (type, value) =>
    isDecodedOrRefused(await sealLines([...validLines, JSON.stringify([type, value])])),
  );
  await fc.assert(property, { seed: 4, numRuns: 500 });
});
