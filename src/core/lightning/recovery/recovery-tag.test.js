import assert from 'node:assert/strict';
import { createCipheriv, createHmac } from 'node:crypto';
import { test } from 'node:test';

import fc from 'fast-check';

import { decodeRecoveryTag, encodeRecoveryTag, PLACEHOLDER_TAG_SCRIPT } from './recovery-tag.js';

const recoveryTagKey = '11'.repeat(32);
const fundingScript = `0020${'22'.repeat(32)}`;
const peer = {
  nodeId: '0279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798',
  host: '192.0.2.1',
  port: 9735,
};
const script = encodeRecoveryTag({ recoveryTagKey, fundingScript, peer });

test('the tag equals the documented construction, computed with OpenSSL', () => {
  const computeHmac = (key, data) => createHmac('sha256', key).update(data).digest();
  const deriveKey = (label) =>
    computeHmac(
      Buffer.from(recoveryTagKey, 'hex'),
      Buffer.concat([Buffer.from(label), Buffer.from(fundingScript, 'hex')]),
    );
  const plaintext = Buffer.from(`${peer.nodeId}c00002012607`, 'hex');
  const ciphertext = createCipheriv('chacha20', deriveKey('encrypt'), Buffer.alloc(16)).update(
    plaintext,
  );
  const code = computeHmac(deriveKey('authenticate'), ciphertext).subarray(0, 8);

  assert.equal(script, `6a2f${ciphertext.toString('hex')}${code.toString('hex')}`);
});

test('the tag gives back its peer', () => {
  assert.deepEqual(decodeRecoveryTag({ recoveryTagKey, fundingScript, script }), peer);
});

test('the placeholder is as long as a tag, so a quoted fee holds', () => {
  assert.equal(PLACEHOLDER_TAG_SCRIPT.length, script.length);
});

test('a peer with a host name keeps its node id and has no address', () => {
  const namedPeer = { ...peer, host: 'node.example' };
  const namedScript = encodeRecoveryTag({ recoveryTagKey, fundingScript, peer: namedPeer });

  const decodedPeer = decodeRecoveryTag({ recoveryTagKey, fundingScript, script: namedScript });

  assert.deepEqual(decodedPeer, { ...peer, host: null });
});

test("another wallet's key reads nothing", () => {
  assert.equal(decodeRecoveryTag({ recoveryTagKey: '33'.repeat(32), fundingScript, script }), null);
});

test('a tag copied to another funding script reads nothing', () => {
  const otherScript = `0020${'44'.repeat(32)}`;
  assert.equal(decodeRecoveryTag({ recoveryTagKey, fundingScript: otherScript, script }), null);
});

test('a tag with any digit changed, added or removed reads nothing', () => {
  const index = fc.nat(script.length - 1);
  const replacement = fc.constantFrom('', '00', ...'0123456789abcdef');
  const property = fc.property(index, replacement, (digitIndex, digits) => {
    const changedScript = script.slice(0, digitIndex) + digits + script.slice(digitIndex + 1);
    fc.pre(changedScript !== script);
    return decodeRecoveryTag({ recoveryTagKey, fundingScript, script: changedScript }) === null;
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
