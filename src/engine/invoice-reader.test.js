import assert from 'node:assert/strict';
import test from 'node:test';

import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { bech32 } from '@scure/base';
import fc from 'fast-check';

import { loadLdk } from '../../dev/lightning/load-ldk.js';
import { encodeInvoice } from '../core/lightning/invoice-encoder.js';
import { createRouteParameters, readInvoice } from './invoice-reader.js';

await loadLdk();

const PRIVATE_KEY = new Uint8Array(32).fill(3);
const PUBLIC_KEY = secp256k1.getPublicKey(PRIVATE_KEY);
const OTHER_NODE_ID = bytesToHex(secp256k1.getPublicKey(new Uint8Array(32).fill(4)));
const SIGNATURE_WORD_COUNT = 104;
const PAYEE_FIELD_HEADER = [19, 1, 21];
const LIMITS = { amountMsat: 1000, maxFeeMsat: 50_000 };

function createInvoice(fields = {}) {
  return encodeInvoice({
    network: 'regtest',
    privateKey: PRIVATE_KEY,
    amountMsat: 1000,
    paymentHash: '11'.repeat(32),
    paymentSecret: '22'.repeat(32),
    description: 'Tea',
    timestampSeconds: 1_700_000_000,
    expirySeconds: 600,
    ...fields,
  });
}

/** An invoice that the encoder would never write, with a valid signature. */
function createUnusualInvoice({
  prefix = 'lnbcrt10n',
  extraWords = [],
  changeRecoveryId = (id) => id,
}) {
  const words = [
    ...bech32.decode(createInvoice(), false).words.slice(0, -SIGNATURE_WORD_COUNT),
    ...extraWords,
  ];
  const paddedWords = [...words, ...new Array(8 - (words.length % 8)).fill(0)];
  const data = bech32.fromWords(paddedWords).subarray(0, Math.ceil((words.length * 5) / 8));
  const digest = sha256(concatBytes(utf8ToBytes(prefix), data));
  const [recoveryId, ...signature] = secp256k1.sign(digest, PRIVATE_KEY, {
    prehash: false,
    format: 'recovered',
  });
  const signatureWords = bech32.toWords(Uint8Array.of(...signature, changeRecoveryId(recoveryId)));
  return bech32.encode(prefix, [...words, ...signatureWords], false);
}

const getPayee = (encoded) =>
  createRouteParameters(readInvoice(encoded, 'regtest').invoice, LIMITS)
    .get_payment_params()
    .get_payee();

test('LDK reads back every amount and description that the encoder writes', () => {
  const amounts = fc.option(
    fc.integer({ min: 1, max: 2 ** 40 }).chain((n) => fc.constantFrom(n, n * 100, n * 1000)),
  );
  const property = fc.property(
    amounts,
    fc.stringMatching(/^[a-zé€]{0,200}$/),
    (amountMsat, description) => {
      const { invoice, ...fields } = readInvoice(
        createInvoice({ amountMsat, description }),
        'regtest',
      );
      assert.deepEqual(fields, {
        amountMsat,
        description,
        paymentHash: '11'.repeat(32),
        payeeNodeId: bytesToHex(PUBLIC_KEY),
        expiresAtMs: 1_700_000_600_000,
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});

test('an upper-case invoice is read', () => {
  assert.equal(readInvoice(createInvoice().toUpperCase(), 'regtest').amountMsat, 1000);
});

test('the stated payee is paid when the recovery id names another key (LDK #4717)', () => {
  const extraWords = [...PAYEE_FIELD_HEADER, ...bech32.toWords(PUBLIC_KEY)];
  const encoded = createUnusualInvoice({ extraWords, changeRecoveryId: (id) => id ^ 1 });

  assert.deepEqual(getPayee(encoded).node_id, PUBLIC_KEY);
});

test('an unrecoverable signature is refused without a panic (LDK #4717)', () => {
  const encoded = createUnusualInvoice({ changeRecoveryId: () => 3 });
  assert.throws(() => readInvoice(encoded, 'regtest'), { code: 'INVOICE_INVALID' });
});

test('an amount that overflows is not taken for no amount (LDK #5338)', () => {
  for (const prefix of ['lnbcrt18446745', 'lnbcrt1000000', 'lnbcrt0n']) {
    assert.throws(() => readInvoice(createUnusualInvoice({ prefix }), 'regtest'), {
      code: 'INVOICE_INVALID',
    });
  }
});

test('hints that start at the payee or charge over 100% are dropped (LDK #4716)', () => {
  const hint = {
    nodeId: OTHER_NODE_ID,
    shortChannelId: 1n,
    feeBaseMsat: 0,
    feeMillionths: 1,
    cltvExpiryDelta: 40,
  };
  const routeHints = [
    hint,
    { ...hint, nodeId: bytesToHex(PUBLIC_KEY) },
    { ...hint, feeMillionths: 2 ** 32 - 1 },
  ];

  assert.equal(getPayee(createInvoice({ routeHints })).route_hints.length, 1);
});

test('a description loses its control and direction characters (LDK #4593, #4605)', () => {
  const encoded = createInvoice({ description: 'Pay\u202e001\u0000\n to me' });
  assert.equal(readInvoice(encoded, 'regtest').description, 'Pay 001  to me');
});

test('signed invoices with arbitrary fields give a result or a WalletError', () => {
  const word = fc.integer({ min: 0, max: 31 });
  const field = fc
    .tuple(
      fc.constantFrom(1, 3, 5, 6, 9, 13, 16, 19, 23, 24, 27),
      fc.array(word, { maxLength: 170 }),
    )
    .map(([type, words]) => [type, words.length >> 5, words.length & 31, ...words]);
  const property = fc.property(fc.array(field, { maxLength: 2 }), (fields) => {
    try {
      getPayee(createUnusualInvoice({ extraWords: fields.flat() }));
    } catch (error) {
      assert.equal(error.code, 'INVOICE_INVALID', error);
    }
  });
  fc.assert(property, { seed: 2, numRuns: 200 });
});
