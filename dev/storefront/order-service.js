import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

import { getScriptAddress } from '../../src/core/onchain/addresses.js';
import { buildPaymentUri } from '../../src/core/payments/payment-uri.js';
import { findProduct } from './catalog.js';

/** `createInvoice({ amountMsat, description })` resolves to an encoded invoice of the payee. */
export function createOrderService({ createInvoice }) {
  return {
    /** Resolves to the `payment_intent` message of a new order, with a unified request. */
    async createOrder(productId) {
      const product = findProduct(productId);
      if (product === null) throw new Error(`productId ${productId} is not in the catalog`);
      const { amountSat, title } = product;
      const invoice = await createInvoice({ amountMsat: amountSat * 1000, description: title });
      const address = getScriptAddress(`0014${bytesToHex(randomBytes(20))}`, 'regtest');
      return {
        event: 'payment_intent',
        invoiceId: bytesToHex(randomBytes(8)),
        paymentUri: buildPaymentUri({ address, amountSat, note: title, invoice }),
      };
    },
  };
}
