const DEFAULT_INTEGRATION_NAME = 'Holdfast';

/** The path of each storefront page that the Shop tab links to. */
export const STOREFRONT_PATHS = {
  giftCards: 'gift-cards',
  topUps: 'refill',
  flights: 'buy/flights',
  gaming: 'buy/games',
  esims: 'esims',
  groceries: 'buy/groceries',
  foodDelivery: 'buy/food-delivery',
  streaming: 'buy/streaming',
  travel: 'buy/travel',
  electronics: 'buy/electronics',
};

/** `integrationName` is the `utm_source` that Bitrefill has approved for the build. */
export function createStorefrontConfig({ integrationName } = {}) {
  return {
    name: 'Bitrefill',
    baseUrl: 'https://embed.bitrefill.com',
    navigationDomain: 'bitrefill.com',
    integrationName: integrationName || DEFAULT_INTEGRATION_NAME,
  };
}

/** `page` comes from a route parameter, so anything that is not a known page opens gift cards. */
export function buildStorefrontUrl(storefront, { page, colorScheme }) {
  const isKnownPage = Object.keys(STOREFRONT_PATHS).includes(page);
  const query = [
    // "bitcoin" yields a unified request, so Review can offer Savings when Spending is too low.
    'paymentMethod=bitcoin',
    'showPaymentInfo=false',
    `theme=${colorScheme === 'dark' ? 'dark' : 'light'}`,
    `utm_source=${encodeURIComponent(storefront.integrationName)}`,
  ].join('&');
  return `${storefront.baseUrl}/${STOREFRONT_PATHS[isKnownPage ? page : 'giftCards']}/?${query}`;
}
