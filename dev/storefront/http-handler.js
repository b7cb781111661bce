import { findProduct, listProducts } from './catalog.js';

const ORDER_PATH_PATTERN = /^\/storefront\/orders\/([\w-]+)$/;

/** Serves the storefront to a dev client's real WebView. Resolves to false for other paths. */
export function createStorefrontHandler({ orders }) {
  return async function handleStorefront(request, response) {
    if (!request.url.startsWith('/storefront/')) return false;
    const productId = ORDER_PATH_PATTERN.exec(request.url)?.[1];
    if (request.method === 'GET') {
      response.writeHead(200, { 'content-type': 'text/html; charset=utf-8' });
      response.end(renderPage(listProducts(request.url)));
    } else if (request.method === 'POST' && findProduct(productId)) {
      const order = await orders.createOrder(productId);
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(order));
    } else {
      response.writeHead(404, { 'content-type': 'text/plain' }).end('unknown product');
    }
    return true;
  };
}

// Like the real embed, the page posts a JSON string to its parent window.
function renderPage(products) {
  const buttons = products.map(
    ({ id, title, amountSat }) =>
      `<button onclick="submitOrder('${id}')">${title}<small>${amountSat} sats</small></button>`,
  );
  return `<!doctype html>
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Regtest shop</title>
<style>
  :root { color-scheme: light dark; font: 600 16px system-ui; }
  body { display: grid; gap: 12px; margin: 20px; }
  button { padding: 18px; border: 0; border-radius: 22px; font: inherit; text-align: left; }
  small { display: block; }
</style>
${buttons.join('\n')}
<p role="status"></p>
<script>
  async function submitOrder(productId) {
    const response = await fetch('/storefront/orders/' + productId, { method: 'POST' });
    const order = await response.json();
    document.querySelector('p').textContent = 'Order ' + order.invoiceId;
    window.parent.postMessage(JSON.stringify(order), '*');
  }
</script>`;
}
