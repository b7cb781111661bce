import assert from 'node:assert/strict';
import { test } from 'node:test';

import { secp256k1 } from '@noble/curves/secp256k1.js';
import { HDKey } from '@scure/bip32';
import fc from 'fast-check';

import { getPublicKey, Point, signEcdsa } from './curve.js';
import { createKeyTree } from './private-keys.js';

const { Fp, Fn } = secp256k1.Point;
const bytes32 = fc.uint8Array({ minLength: 32, maxLength: 32 });

test('the field multiplies like the standard one, also outside its range', () => {
  const edges = [0n, 1n, 2n ** 128n, 2n ** 255n, Fp.ORDER - 1n, Fp.ORDER, 2n ** 256n, -1n];
  const values = fc.oneof(fc.constantFrom(...edges), fc.bigInt(-2n * Fp.ORDER, 2n * Fp.ORDER));
  const property = fc.property(values, values, (first, second) => {
    assert.equal(Point.Fp.mul(first, second), Fp.mul(first, second));
    assert.equal(Point.Fp.sqr(first), Fp.sqr(first));
  });
  fc.assert(property, { seed: 8, numRuns: 5000 });
});

test('public keys and signatures equal those of the standard curve', () => {
  const secretKeys = fc.bigInt(1n, Fn.ORDER - 1n).map((scalar) => Fn.toBytes(scalar));
  const property = fc.property(secretKeys, bytes32, (secretKey, hash) => {
    const options = { prehash: false };
    assert.deepEqual(getPublicKey(secretKey), secp256k1.getPublicKey(secretKey));
    assert.deepEqual(signEcdsa(hash, secretKey, options), secp256k1.sign(hash, secretKey, options));
  });
  fc.assert(property, { seed: 9, numRuns: 100 });
});

test('the key tree derives the keys of HDKey', () => {
  const segments = fc.tuple(fc.nat({ max: 2 ** 31 - 1 }), fc.constantFrom('', "'"));
  const paths = fc
    .array(segments, { maxLength: 5 })
    .map((list) => ['m', ...list.map((segment) => segment.join(''))].join('/'));
  const property = fc.property(bytes32, paths, (seed, path) => {
    const { privateKey, chainCode } = HDKey.fromMasterSeed(seed).derive(path);
    assert.deepEqual(createKeyTree(seed).getNode(path), { secretKey: privateKey, chainCode });
  });
  fc.assert(property, { seed: 10, numRuns: 60 });
});

test('wiping the key tree zeroes its keys', () => {
  const keyTree = createKeyTree(new Uint8Array(64).fill(1));
  const nodes = ["m/84'/0'/0'/0/1", "m/84'", 'm'].map(keyTree.getNode);

  keyTree.wipe();

  for (const { secretKey } of nodes) assert.deepEqual(secretKey, new Uint8Array(32));
});
