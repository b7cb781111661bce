import { WalletError } from '../errors.js';

/** What people scan or paste by mistake, or what this wallet cannot pay, by its `kind`. */
const PATTERNS_BY_KIND = {
  offer: /^ln[ori]1[a-z0-9+]+$/i,
  silentPayment: /^t?sp1[a-z0-9]+$/i,
  dnsName: /^₿.+@/,
  nodeUri: /^0[23][0-9a-f]{64}(@|$)/i,
  privateKey: /^([xyztuv]prv[0-9A-Za-z]{100,}|[5KL][0-9A-Za-z]{50,51})$/,
  extendedPublicKey: /^[xyztuv]pub[0-9a-z]{100,}$/i,
  lnurlWithdraw: /^lnurlw:/i,
  lnurlChannel: /^lnurlc:/i,
  lnurlAuth: /^keyauth:/i,
  otherCoin:
    /^(0x[0-9a-f]{40}$|(ltc|lq)1[a-z0-9]+$|cashu[ab]|(litecoin|bitcoincash|ethereum|dogecoin|monero|solana|liquidnetwork|cashu):)/i,
};

export function createUnsupportedError(kind) {
  return new WalletError('REQUEST_UNSUPPORTED', `request kind ${kind} cannot be paid`, { kind });
}

/** Throws REQUEST_UNSUPPORTED when `identifier` is of a known kind that cannot be paid. */
export function assertSupportedIdentifier(identifier) {
  for (const [kind, pattern] of Object.entries(PATTERNS_BY_KIND)) {
    if (pattern.test(identifier)) throw createUnsupportedError(kind);
  }
}
