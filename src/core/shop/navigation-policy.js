import { parseWebAddress } from './web-address.js';

const BLANK_DOCUMENTS = ['about:blank', 'about:srcdoc'];

export function getStorefrontOrigin(storefront) {
  return parseWebAddress(storefront.baseUrl).origin;
}

/**
 * Decides what happens to a navigation: 'allow' loads it, 'external' is an HTTPS site that the
 * user may open in the browser, and 'block' is everything else, links to other apps included.
 */
export function classifyNavigation(storefront, { url, isTopFrame }) {
  if (BLANK_DOCUMENTS.includes(url)) return 'allow';
  const address = parseWebAddress(url);
  if (address === null) return 'block';
  if (address.origin === getStorefrontOrigin(storefront)) return 'allow';
  if (address.scheme !== 'https') return 'block';
  // Checkout embeds third-party frames such as a captcha. Their messages are never heard.
  if (!isTopFrame) return 'allow';
  return isInDomain(address, storefront.navigationDomain) ? 'allow' : 'external';
}

function isInDomain({ host, port }, domain) {
  return domain !== null && port === null && (host === domain || host.endsWith(`.${domain}`));
}
