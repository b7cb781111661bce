import * as v from 'valibot';
import { WalletError } from '../errors.js';
import { getStorefrontOrigin } from './navigation-policy.js';
import { parseWebAddress } from './web-address.js';

export const MAX_MESSAGE_LENGTH = 16_384;

const IdSchema = v.pipe(v.string(), v.maxLength(128));
const MessageSchema = v.variant('event', [
  v.object({
    event: v.literal('payment_intent'),
    invoiceId: v.nullish(IdSchema, null),
    paymentUri: v.nullish(v.string()),
    paymentAddress: v.nullish(v.string()),
  }),
  v.object({ event: v.literal('invoice_update'), invoiceId: IdSchema, status: v.string() }),
  v.object({ event: v.literal('invoice_complete'), invoiceId: IdSchema }),
]);

/** Returns the checkout event in `data`. `senderUrl` is the URL or origin of the sending frame. */
export function parseStorefrontMessage(storefront, { data, senderUrl }) {
  if (parseWebAddress(senderUrl)?.origin !== getStorefrontOrigin(storefront)) {
    throw new WalletError('SHOP_ORIGIN_UNTRUSTED', 'senderUrl is not the storefront origin');
  }
  if (typeof data !== 'string' || data.length > MAX_MESSAGE_LENGTH) {
    throw createMessageError(`is not a string of at most ${MAX_MESSAGE_LENGTH} characters`);
  }
  const result = v.safeParse(MessageSchema, parseJson(data));
  if (!result.success) throw createMessageError('is not a checkout event');
  return result.output;
}

function parseJson(data) {
  try {
    return JSON.parse(data);
  } catch {
    throw createMessageError('is not JSON');
  }
}

function createMessageError(reason) {
  return new WalletError('SHOP_MESSAGE_INVALID', `storefront message ${reason}`);
}
