import assert from 'node:assert/strict';
import { test } from 'node:test';

import { utf8ToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import { TEST_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import {
  encodeLnurl,
  getRecipientAddress,
  PAYEE_NODE_ID,
  signInvoice,
} from '../../../dev/fixtures/payment-requests.js';
import { getScriptAddress } from '../onchain/addresses.js';
import {
  inspectPaymentRequest,
  MAX_REQUEST_LENGTH,
  parsePaymentRequest,
} from './payment-request.js';

const ADDRESS = getRecipientAddress('mainnet');
const LEGACY_ADDRESS = getScriptAddress(`76a914${'ab'.repeat(20)}88ac`, 'mainnet');
const INVOICE = signInvoice();
const ENDPOINT = 'https://pay.example/.well-known/lnurlp/tea';
const LNURL = encodeLnurl(ENDPOINT);
const URI = `bitcoin:${ADDRESS}?amount=0.001&lightning=${INVOICE}`;

const parse = (text) => parsePaymentRequest(text, 'mainnet');

test('a unified request has exactly the documented fields', () => {
  assert.deepEqual(parse(`${URI}&label=Shop&message=Rent%20June`), {
    address: ADDRESS,
    amountSat: 100_000,
    invoice: {
      encoded: INVOICE,
      amountMsat: 21_000_000,
      description: 'Coffee',
      paymentHash: '01'.repeat(32),
      expiresAtMs: 1_800_003_600_000,
    },
    lnurlEndpoint: null,
    note: 'Rent June',
  });
});

const VARIANTS_BY_CLEAN_TEXT = {
  [ADDRESS]: {
    'upper case': ADDRESS.toUpperCase(),
    'a capitalised scheme': `Bitcoin:${ADDRESS}`,
    'a scheme with slashes': `bitcoin://${ADDRESS}/`,
    'a space after the scheme': `bitcoin: ${ADDRESS}`,
    'a repeated scheme': `bitcoin:bitcoin:${ADDRESS}`,
    'the wrong scheme': `lightning:${ADDRESS}`,
    'a web scheme': `web+bitcoin:${ADDRESS}`,
    'groups of four': ADDRESS.match(/.{1,4}/g).join(' '),
    'no-break spaces': `\u00a0${ADDRESS}\u00a0`,
    'invisible characters': `\ufeff\u202a${ADDRESS.slice(0, 9)}\u200b\u200d${ADDRESS.slice(9)}\u202c`,
    'quotes and a full stop': `“${ADDRESS}”.`,
    'an empty query': `bitcoin:${ADDRESS}?`,
    'a zero amount': `bitcoin:${ADDRESS}?amount=0`,
    'empty parameters': `bitcoin:${ADDRESS}?amount=&label=&lightning=`,
    'unknown optional parameters': `bitcoin:${ADDRESS}?pj=https://pay.example/pj&lno=lno1qq`,
    'a BIP321 segwit parameter': `bitcoin:?bc=${ADDRESS}`,
  },
  [LEGACY_ADDRESS]: {
    'an upper-case scheme before a legacy address': `BITCOIN:${LEGACY_ADDRESS}`,
  },
  [INVOICE]: {
    'an invoice with slashes': `lightning://${INVOICE}`,
    'nested schemes': `bitcoin:LIGHTNING://lightning:${INVOICE}`,
    'another wallet’s scheme': `phoenix:lightning:${INVOICE}`,
    'line breaks from an email': INVOICE.match(/.{1,72}/g).join('\r\n'),
    'angle brackets': `<lightning:${INVOICE}>`,
    'a scheme inside the parameter': `bitcoin:?lightning=lightning%3A${INVOICE}`,
    'a required lightning parameter': `bitcoin:?req-lightning=${INVOICE}`,
  },
  [URI]: {
    'an upper-case URI': URI.toUpperCase(),
    'a URI wrapped by an email': URI.match(/.{1,30}/g).join('\r\n'),
    'HTML ampersands': URI.replace('&', '&amp;'),
    'a percent-encoded URI': encodeURIComponent(URI),
    'a URI without its scheme': URI.replace('bitcoin:', ''),
    'padded decimals': URI.replace('0.001', '00.001000000000'),
    'no leading zero': URI.replace('0.001', '.001'),
  },
  'tea@pay.example': {
    'a capitalised Lightning address': 'Tea@Pay.Example',
    'a bolt emoji': '⚡️ tea@pay.example',
    'a Lightning address on its own line': '\r\ntea@pay.example\r\n',
    'an encoded at sign': 'lightning:tea%40pay.example',
    'a bech32 LNURL behind a scheme': `lightning:${LNURL.toUpperCase()}`,
    'the lnurl scheme': `lnurl:${LNURL}`,
    'a nested lnurlp scheme': 'lightning:LNURLP://Pay.Example/.well-known/lnurlp/tea',
    'a web page that carries an LNURL': `https://shop.example/tip?id=7&lightning=${LNURL}`,
    'an LNURL in a bitcoin URI': `bitcoin:?lightning=${LNURL}`,
  },
};

for (const [cleanText, variants] of Object.entries(VARIANTS_BY_CLEAN_TEXT)) {
  for (const [name, text] of Object.entries(variants)) {
    test(`reads ${name} like the clean request`, () => {
      assert.deepEqual(parse(text), parse(cleanText));
    });
  }
}

for (const [query, expectedNote] of [
  ['label=Luke', 'Luke'],
  ['message=Rent+June', 'Rent June'],
  ['message=C++%20book', 'C++ book'],
  ['message=100%', '100%'],
  ['message=Thanks!', 'Thanks!'],
  ['message=Why?%20a=b%26c', 'Why? a=b&c'],
  ['message=one%0Atwo%E2%80%AE', 'one two'],
]) {
  test(`reads the note of ${query}`, () => {
    assert.equal(parse(`bitcoin:${ADDRESS}?${query}`).note, expectedNote);
  });
}

test('cuts a long note without splitting an emoji', () => {
  const { note } = parse(`bitcoin:${ADDRESS}?message=${'🍵'.repeat(300)}`);
  assert.equal(note, `${'🍵'.repeat(99)}…`);
});

test('removes direction overrides from a description', () => {
  const invoice = signInvoice({ fields: { d: utf8ToBytes('Tea\u202e 000,1\n') } });
  assert.equal(parse(invoice).invoice.description, 'Tea 000,1');
});

test('keeps the case and the query of an LNURL', () => {
  const { lnurlEndpoint } = parse('lnurlp://pay.example:8443/Till7?amount=A&x=1');
  assert.equal(lnurlEndpoint, 'https://pay.example:8443/Till7?amount=A&x=1');
});

test('a damaged invoice leaves the address of a unified request payable', () => {
  const request = inspectPaymentRequest(URI.slice(0, -1), 'mainnet');
  assert.deepEqual(
    [request.address, request.invoice, request.hasInvalidLightningPart],
    [ADDRESS, null, true],
  );
});

for (const [name, text, code] of [
  ['no text', undefined, 'REQUEST_EMPTY'],
  ['white space', ' \n\u200b', 'REQUEST_EMPTY'],
  ['a scheme alone', 'bitcoin:', 'REQUEST_EMPTY'],
  ['oversized text', ADDRESS.padEnd(MAX_REQUEST_LENGTH + 1), 'REQUEST_TOO_LARGE'],
  ['a sentence', `Please pay ${ADDRESS} today`, 'REQUEST_UNRECOGNIZED'],
  ['a word before a Lightning address', 'pay tea@pay.example', 'REQUEST_UNRECOGNIZED'],
  ['a line after a Lightning address', 'tea@pay.example\nthanks', 'REQUEST_UNRECOGNIZED'],
  ['a line after an LNURL', 'lnurlp://pay.example/tea\nthanks', 'LNURL_INVALID'],
  ['an encoded scheme with a broken escape', 'bitcoin%3a%ff', 'REQUEST_UNRECOGNIZED'],
  ['a mistyped address', `${ADDRESS.slice(0, -2)}qq`, 'REQUEST_ADDRESS_INVALID'],
  ['a damaged address beside an invoice', URI.replace('bc1q', 'bc1'), 'REQUEST_ADDRESS_INVALID'],
  ['a regtest address', getRecipientAddress('regtest'), 'REQUEST_WRONG_NETWORK'],
  ['a regtest invoice', signInvoice({ prefix: 'lnbcrt1u' }), 'REQUEST_WRONG_NETWORK'],
  ['a signet invoice', signInvoice({ prefix: 'lntbs1u' }), 'REQUEST_WRONG_NETWORK'],
  ['a truncated invoice', INVOICE.slice(0, -10), 'INVOICE_INVALID'],
  ['a comma in the amount', `bitcoin:${ADDRESS}?amount=1,000`, 'REQUEST_AMOUNT_INVALID'],
  ['an exponent', `bitcoin:${ADDRESS}?amount=1e-5`, 'REQUEST_AMOUNT_INVALID'],
  ['a fraction of a sat', `bitcoin:${ADDRESS}?amount=0.000000011`, 'REQUEST_AMOUNT_INVALID'],
  ['more than all bitcoin', `bitcoin:${ADDRESS}?amount=21000001`, 'REQUEST_AMOUNT_INVALID'],
  ['two amounts', `bitcoin:${ADDRESS}?amount=1&AMOUNT=2`, 'REQUEST_MALFORMED'],
  ['an amount alone', 'bitcoin:?amount=1', 'REQUEST_MALFORMED'],
  ['an LNURL over HTTP', encodeLnurl('http://pay.example/tea'), 'LNURL_INSECURE'],
  ['an LNURL with a user name', 'lnurlp://bank.example@pay.example/tea', 'LNURL_INVALID'],
  ['an LNURL of a file', encodeLnurl('file:///tea'), 'LNURL_INVALID'],
  ['a truncated LNURL', LNURL.slice(0, -1), 'LNURL_INVALID'],
]) {
  test(`refuses ${name} with ${code}`, () => {
    assert.throws(() => parse(text), { name: 'WalletError', code });
  });
}

for (const [kind, text] of [
  ['offer', 'lightning:lno1qcp4256ypq'],
  ['offer', 'bitcoin:?lno=lno1qcp4256ypq'],
  ['silentPayment', 'sp1qqgste7k9hx0qftg6qmwlkqtwuy6cycyavzmzj85c6qdfhjdpdjtdgq'],
  ['dnsName', '₿tea@pay.example'],
  ['paymentProtocol', 'bitcoin:?r=https://pay.example/i/7'],
  ['requiredParameter', `bitcoin:${ADDRESS}?req-pop=app%3a`],
  ['onion', 'tea@abcdef.onion'],
  ['lnurlWithdraw', 'lnurlw://pay.example/voucher'],
  ['lnurlAuth', encodeLnurl('https://pay.example/auth?tag=login&k1=00')],
  ['nodeUri', `${PAYEE_NODE_ID}@192.0.2.1:9735`],
  ['webAddress', 'https://pay.example/invoice?id=7'],
  ['otherCoin', `0x${'ab'.repeat(20)}`],
  ['extendedPublicKey', `zpub${'6'.repeat(107)}`],
  ['privateKey', `L${'1'.repeat(51)}`],
  ['mnemonic', TEST_MNEMONIC],
]) {
  test(`names the kind ${kind} of ${text.slice(0, 14)}`, () => {
    assert.throws(() => parse(text), { code: 'REQUEST_UNSUPPORTED', details: { kind } });
  });
}

test('no error quotes the text', () => {
  for (const text of ['hunter2 secret', 'lnbc1hunter2', 'lnurl1hunter2', 'bc1hunter2']) {
    assert.throws(
      () => parse(text),
      ({ message, details }) => !JSON.stringify([message, details]).includes('hunter2'),
    );
  }
});

test('fuzz: joined fragments give a destination or a WalletError', () => {
  const fragments = [
    ...[
      'bitcoin:',
      'lightning:',
      'lnurlp://',
      'https://',
      '//',
      '?',
      '&',
      '=',
      '%',
      '%3a',
      '%ff',
      'bitcoin',
      '@',
    ],
    ...['amount=', 'lightning=', 'message=', 'bc=', 'req-', '0.1', ' ', '\ud83c', '__proto__'],
    ...[ADDRESS, LNURL, 'pay.example'],
  ];
  const fragmentArbitrary = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary' }));
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 8 }), (parts) => {
      try {
        const { address, lnurlEndpoint } = parse(parts.join(''));
        return address === ADDRESS || lnurlEndpoint.startsWith('https://');
      } catch (error) {
        return error.name === 'WalletError';
      }
    }),
    { seed: 21, numRuns: 5000 },
  );
});

test('fuzz: one changed character never yields another address', () => {
  const indexArbitrary = fc.nat(ADDRESS.length - 1);
  fc.assert(
    fc.property(indexArbitrary, fc.string({ maxLength: 1 }), (index, character) => {
      try {
        const text = ADDRESS.slice(0, index) + character + ADDRESS.slice(index + 1);
        return parse(text).address === ADDRESS;
      } catch (error) {
        return error.name === 'WalletError';
      }
    }),
    { seed: 173, numRuns: 1000 },
  );
});
