import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { classifyNavigation } from './navigation-policy.js';
import { buildStorefrontUrl, createStorefrontConfig } from './storefront-config.js';
import { parseWebAddress } from './web-address.js';

const storefront = createStorefrontConfig();

for (const [url, expected] of [
  ['https://embed.bitrefill.com/gift-cards/?theme=dark', 'allow'],
  ['https://WWW.Bitrefill.com:443/terms', 'allow'],
  ['https://bitrefill.com', 'allow'],
  ['https://bitrefill.com.other.example/', 'external'],
  ['https://notbitrefill.com/', 'external'],
  ['https://www.bitrefill.com:8443/', 'external'],
  ['https://embed.bitrefill.com@other.example/', 'block'],
  ['https://other.example\\.bitrefill.com/', 'block'],
  ['http://embed.bitrefill.com/', 'block'],
  ['lightning:lnbc1', 'block'],
  ['javascript:void(0)', 'block'],
  ['file:///data/wallet.db', 'block'],
]) {
  test(`top-level navigation to ${url}: ${expected}`, () => {
    assert.equal(classifyNavigation(storefront, { url, isTopFrame: true }), expected);
  });
}

test('a frame may load another HTTPS site', () => {
  const request = { url: 'https://captcha.example/', isTopFrame: false };
  assert.equal(classifyNavigation(storefront, request), 'allow');
});

test('a frame may not open another app', () => {
  assert.equal(classifyNavigation(storefront, { url: 'bitcoin:bc1q', isTopFrame: false }), 'block');
});

test('an accepted address has the origin that the URL standard gives it', () => {
  const parts = ['embed.bitrefill.com', 'a.example', ':443', ':81', ...'@\\/?#.:\t ', '%2e'];
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...parts), { maxLength: 5 }), (urlParts) => {
      const url = `https://${urlParts.join('')}`;
      const address = parseWebAddress(url);
      if (address !== null && URL.canParse(url)) assert.equal(address.origin, new URL(url).origin);
    }),
    { seed: 1, numRuns: 5000 },
  );
});

test('the storefront URL carries the page, the theme and the integration name', () => {
  const config = createStorefrontConfig({ integrationName: 'My wallet' });
  assert.equal(
    buildStorefrontUrl(config, { page: 'flights', colorScheme: 'dark' }),
    'https://embed.bitrefill.com/buy/flights/?paymentMethod=bitcoin&showPaymentInfo=false&theme=dark&utm_source=My%20wallet',
  );
});

test('a page name from a link cannot choose the path', () => {
  assert.match(buildStorefrontUrl(storefront, { page: 'constructor' }), /\.com\/gift-cards\/\?/);
});
