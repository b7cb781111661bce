import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deflateRawSync, inflateRawSync } from 'node:zlib';

import fc from 'fast-check';

import { compressLines, decompressLines } from './compressed-lines.js';

const PROPERTY_OPTIONS = { seed: 1951, numRuns: 40 };

// Repeated and unique lines, up to several times the compressor's 96 KB buffer.
const lineLists = fc
  .array(fc.tuple(fc.string({ unit: 'binary', maxLength: 200, size: 'max' }), fc.nat(60)), {
    maxLength: 60,
    size: 'max',
  })
  .map((runs) => runs.flatMap(([text, count]) => Array(count).fill(JSON.stringify(text))));

const joinLines = (lines) => lines.map((line) => `${line}\n`).join('');

test('property: zlib inflates what compressLines writes', async () => {
  const property = fc.asyncProperty(lineLists, async (lines) => {
    const { payload } = await compressLines(lines);
    assert.equal(inflateRawSync(payload).toString(), joinLines(lines));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('property: decompressLines reads what zlib deflates', async () => {
  const property = fc.asyncProperty(lineLists, async (expectedLines) => {
    const content = Buffer.from(joinLines(expectedLines));
    const lines = [];
    await decompressLines(
      { chunks: [deflateRawSync(content)], contentByteCount: content.length },
      (line) => lines.push(line),
    );
    assert.deepEqual(lines, expectedLines);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});
