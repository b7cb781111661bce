import { SAT_PER_BTC } from '../constants.js';

const MAX_MESSAGE_LENGTH = 200;

// The wording of LND, Core Lightning, Eclair and LDK. The first group is the minimum.
const MINIMUM_PATTERNS = [
  /min chan size of (\d{1,8}(?:\.\d{1,8})?) (btc)/,
  /\bmin=(\d{1,12}) ?(sat)/,
  /\bbelow (\d{1,15}) ?(m?sat)/,
  /(?:less than|at least|minimum)\D{0,40}(\d[\d,]{2,14}) ?(m?sat)?/,
];
const REASON_PATTERNS = {
  terms: /delay|csv|unannounced|private|public|announce|channel.type|anchor|fee.?rate/,
  tooLarge: /exceeds max|too (?:large|big)|wumbo/,
  tooSmall: /too (?:small|low)|below|min(?:imum)?[ =_]|less than|at least/,
  busy: /pending channels|sync|too many|try again/,
};

/**
 * Classifies a peer's error text as `{ reason, minimumSat }`. `reason` is 'tooSmall', 'tooLarge',
 * 'busy', 'terms' or 'other'; `minimumSat` is null unless the text names it.
 */
export function explainRefusal(peerMessage) {
  const text = peerMessage.slice(0, MAX_MESSAGE_LENGTH).toLowerCase();
  const reason = Object.keys(REASON_PATTERNS).find((name) => REASON_PATTERNS[name].test(text));
  return {
    reason: reason ?? 'other',
    minimumSat: reason === 'tooSmall' ? readMinimum(text) : null,
  };
}

function readMinimum(text) {
  const match = MINIMUM_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const [, digits, unit] = match;
  const [wholePart, fractionPart = ''] = digits.replace(/,/g, '').split('.');
  if (unit === 'btc') return Number(wholePart) * SAT_PER_BTC + Number(fractionPart.padEnd(8, '0'));
  return unit === 'msat' ? Math.ceil(Number(wholePart) / 1000) : Number(wholePart);
}
