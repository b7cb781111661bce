const GIFT_CARDS = [
  { id: 'coffee', title: 'Corner Coffee gift card', amountSat: 5_000 },
  { id: 'books', title: 'Paper Trail Books gift card', amountSat: 25_000 },
  { id: 'furniture', title: 'Flatpack Living gift card', amountSat: 400_000 },
];
const PRODUCTS_BY_PATH = {
  refill: [{ id: 'airtime', title: 'Signal Hill airtime', amountSat: 10_000 }],
  'buy/flights': [{ id: 'flight', title: 'Paper Plane Airways credit', amountSat: 250_000 }],
  'buy/games': [{ id: 'arcade', title: 'Pixel Arcade credits', amountSat: 20_000 }],
};

/** The products of the storefront page at `url`. Pages without their own sell the gift cards. */
export function listProducts(url) {
  const path = Object.keys(PRODUCTS_BY_PATH).find((key) => url.includes(`/storefront/${key}/`));
  return PRODUCTS_BY_PATH[path] ?? GIFT_CARDS;
}

export function findProduct(productId) {
  const products = [...GIFT_CARDS, ...Object.values(PRODUCTS_BY_PATH).flat()];
  return products.find(({ id }) => id === productId) ?? null;
}
