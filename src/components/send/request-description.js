import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Zap from 'lucide-react-native/icons/zap';

import { getEndpointName } from '../../core/payments/lnurl.js';
import { hasLightningDestination } from '../../core/payments/payment-method.js';

export const LAYER_ICONS = { onchain: Bitcoin, lightning: Zap };

/** The detected type of a request, as `{ layer, title }`. */
export function describeRequestType(request) {
  if (!hasLightningDestination(request)) return { layer: 'onchain', title: 'Bitcoin address' };
  if (request.address) return { layer: 'lightning', title: 'Lightning or on-chain' };
  if (request.invoice) return { layer: 'lightning', title: 'Lightning invoice' };
  const isAddress = getEndpointName(request.lnurlEndpoint).includes('@');
  return { layer: 'lightning', title: isAddress ? 'Lightning address' : 'Lightning pay link' };
}

/** A short name of the recipient. Review shows an address whole. */
export function abbreviateRecipient({ address, lnurlEndpoint }, layer) {
  if (layer === 'onchain') {
    return `${address.slice(0, 4)} ${address.slice(4, 8)} … ${address.slice(-4)}`;
  }
  return lnurlEndpoint ? getEndpointName(lnurlEndpoint) : 'Lightning invoice';
}
