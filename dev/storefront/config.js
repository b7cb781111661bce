/** The stand-in storefront, served by the regtest server at `origin` or drawn by its stand-in view. */
export function createDevStorefrontConfig(origin = 'https://shop.example') {
  return {
    name: 'Regtest shop',
    baseUrl: `${origin}/storefront`,
    navigationDomain: null,
    integrationName: 'development',
  };
}
