import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { parseServerUrl } from './server-url.js';

const SPELLINGS_BY_URL = {
  'https://node.example/api': [
    'https://node.example/api/',
    '  HTTPS://Node.Example/api\n',
    'https://node.example:443/api',
    'https:// node.example/api',
    '<https://node.example/api>',
    '“https://node.example/api”.',
    '\u200bhttps://node\u00ad.example/api\u202c',
    'ｈｔｔｐｓ：／／node.example/api',
  ],
  'ssl://node.example:50002': [
    'ssl://node.example',
    'SSL://node.example.:50002/',
    'node.example:50002:s',
    'ssl://node.example:50002:s',
  ],
  'https://192.0.2.7:3006/Api': ['https://192.0.2.7:3006/Api'],
};

const REFUSED_TEXTS_BY_CODE = {
  SERVER_URL_EMPTY: ['', ' \n'],
  SERVER_URL_UNENCRYPTED: [
    'http://node.example/api',
    'TCP://node.example:50001',
    'node.example:50001:t',
    'ssl://node.example:50001:t',
  ],
  SERVER_URL_SCHEME_MISSING: ['node.example', 'node.example:50002', 'ftp://node.example'],
  SERVER_URL_HAS_CREDENTIALS: [
    'https://user:secret@node.example',
    'https://node.example@other.example',
  ],
  SERVER_URL_NEEDS_TOR: [
    'ssl://abcdef.onion:50002',
    'https://abcdef.ONION./api',
    'abcdef.onion:50001:t',
    'http://abcdef.onion/api',
  ],
  SERVER_URL_PORT_INVALID: [
    'ssl://node.example:0',
    'ssl://node.example:65536',
    'ssl://node.example:500022',
  ],
  SERVER_URL_INVALID: [
    'https://',
    'https://node example/api',
    'https://node.example/api?key=1',
    'https://node.example/../api',
    'https://nоde.example/api',
    'ssl://node.example:50002/api',
    `https://${'a'.repeat(300)}.example`,
  ],
};

for (const [url, spellings] of Object.entries(SPELLINGS_BY_URL)) {
  test(`reads every spelling of ${url}`, () => {
    for (const text of spellings) assert.equal(parseServerUrl(text).url, url, text);
  });
}

for (const [code, texts] of Object.entries(REFUSED_TEXTS_BY_CODE)) {
  test(`refuses with ${code}`, () => {
    for (const text of texts) assert.throws(() => parseServerUrl(text), { code }, text);
  });
}

test('gives the host and port of an IPv6 Electrum server', () => {
  assert.deepEqual(parseServerUrl('ssl://[2001:DB8::1]:60002'), {
    url: 'ssl://[2001:db8::1]:60002',
    protocol: 'electrum',
    host: '2001:db8::1',
    port: 60002,
  });
});

test('turns any text into a WalletError or an encrypted address that parses to itself', () => {
  const fragment = fc.oneof(
    fc.constantFrom('node', '.', ':', '/', '443', ':s', '[', ']', '@', '%', ' '),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  const scheme = fc.constantFrom('', 'https://', 'ssl://', 'http://');
  const property = fc.property(
    scheme,
    fc.array(fragment, { maxLength: 6 }),
    (prefix, fragments) => {
      let server;
      try {
        server = parseServerUrl(prefix + fragments.join(''));
      } catch (error) {
        assert.equal(error.name, 'WalletError');
        return;
      }
      assert.match(server.url, /^(https|ssl):\/\/[\x21-\x7e]+$/);
      assert.deepEqual(parseServerUrl(server.url), server);
    },
  );
  fc.assert(property, { seed: 20_270_111, numRuns: 20_000 });
});
