import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { DEFAULT_PEERS } from './default-peers.js';
import { formatNodeUri, MAX_NODE_URI_LENGTH, parseNodeUri } from './node-uri.js';

const NODE_ID = '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798';
const CLEAN_URI = `${NODE_ID}@node.example:9736`;

const COPIED_FORMS = {
  'in upper case': CLEAN_URI.toUpperCase(),
  'with surrounding space': `  ${CLEAN_URI}\r\n`,
  'wrapped over two lines': `${CLEAN_URI.slice(0, 40)}\n${CLEAN_URI.slice(40)}`,
  'in quotes': `“${CLEAN_URI}”`,
  'with a scheme': `lightning://${CLEAN_URI}/`,
  'at the end of a sentence': `${CLEAN_URI}.`,
  'with invisible characters': `\ufeff\u200b${NODE_ID}\u00ad@node.example:9736\u202c`,
};

for (const [form, text] of Object.entries(COPIED_FORMS)) {
  test(`a node URI ${form} reads as the clean one`, () => {
    assert.deepEqual(parseNodeUri(text), { nodeId: NODE_ID, host: 'node.example', port: 9736 });
  });
}

test('a missing port is 9735', () => {
  assert.equal(parseNodeUri(`${NODE_ID}@192.0.2.1`).port, 9735);
});

test('an IPv6 host loses its brackets and regains them when formatted', () => {
  const uri = `${NODE_ID}@[2001:db8::1]:9735`;
  assert.equal(parseNodeUri(uri).host, '2001:db8::1');
  assert.equal(formatNodeUri(parseNodeUri(uri)), uri);
});

const REJECTIONS = [
  ['only space', ' \n', 'NODE_URI_EMPTY'],
  ['too much text', 'a'.repeat(MAX_NODE_URI_LENGTH + 1), 'NODE_URI_TOO_LONG'],
  ['a truncated node id', CLEAN_URI.slice(1), 'NODE_ID_INVALID'],
  ['a node id off the curve', `02${'00'.repeat(31)}05@node.example`, 'NODE_ID_INVALID'],
  ['a bare node id', NODE_ID, 'NODE_ADDRESS_MISSING'],
  ['an onion host', `${NODE_ID}@abcdef.onion:9735`, 'NODE_ADDRESS_TOR'],
  ['port 0', `${NODE_ID}@node.example:0`, 'NODE_ADDRESS_INVALID'],
  ['port 65536', `${NODE_ID}@node.example:65536`, 'NODE_ADDRESS_INVALID'],
  ['an octet above 255', `${NODE_ID}@192.0.2.256`, 'NODE_ADDRESS_INVALID'],
  ['an octet with a leading zero', `${NODE_ID}@192.0.2.010`, 'NODE_ADDRESS_INVALID'],
  ['a second @', `${NODE_ID}@user@node.example`, 'NODE_ADDRESS_INVALID'],
  ['a malformed IPv6 host', `${NODE_ID}@[2001:db8:::1]`, 'NODE_ADDRESS_INVALID'],
];

for (const [description, text, code] of REJECTIONS) {
  test(`${description} is ${code}`, () => {
    assert.throws(() => parseNodeUri(text), { code });
  });
}

test('any text gives a peer that survives formatting, or a WalletError', () => {
  const address = fc.string({ unit: fc.constantFrom(...'abf019.:[]@-/ ') });
  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    address.map((tail) => `${NODE_ID}@${tail}`),
  );
  const property = fc.property(text, (input) => {
    let peer;
    try {
      peer = parseNodeUri(input);
    } catch (error) {
      return error.name === 'WalletError';
    }
    assert.deepEqual(parseNodeUri(formatNodeUri(peer)), peer);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('every default peer has a valid node id and address', () => {
  for (const { nodeId, host, port } of DEFAULT_PEERS) {
    assert.deepEqual(parseNodeUri(formatNodeUri({ nodeId, host, port })), { nodeId, host, port });
  }
});
