/** The order service of the regtest server at `origin`. */
export function createOrderClient(origin) {
  return {
    async createOrder(productId) {
      const response = await fetch(`${origin}/storefront/orders/${productId}`, { method: 'POST' });
      if (!response.ok) throw new Error(await response.text());
      return response.json();
    },
  };
}
