import { ecdsa, weierstrass } from '@noble/curves/abstract/weierstrass.js';
import { secp256k1 } from '@noble/curves/secp256k1.js';
import { sha256 } from '@noble/hashes/sha2.js';

// secp256k1 from @noble/curves, with one change: how a product is reduced modulo p. Hermes divides
// BigInts one bit at a time, and that division is most of the cost of a point multiplication.

const { Fp: standardField } = secp256k1.Point;
const LOW_BITS_MASK = 2n ** 256n - 1n;
/** 2^256 modulo p, which is 2^32 + 977. */
const HIGH_BITS_FACTOR = 2n ** 256n - standardField.ORDER;

/**
 * high × 2^256 + low is congruent to high × HIGH_BITS_FACTOR + low, so the library's own reduction
 * gets 289 bits instead of 512. No branch or loop here depends on the value.
 */
function reduceProduct(product) {
  return standardField.create((product >> 256n) * HIGH_BITS_FACTOR + (product & LOW_BITS_MASK));
}

const field = Object.create(standardField, {
  mul: { value: (first, second) => reduceProduct(first * second) },
  sqr: { value: (value) => reduceProduct(value * value) },
});

export const Point = weierstrass(secp256k1.Point.CURVE(), { Fp: field });

/** The library's ECDSA on that curve, with its deterministic nonces and scalar blinding. */
export const { getPublicKey, sign: signEcdsa } = ecdsa(Point, sha256);
