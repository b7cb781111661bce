import assert from 'node:assert/strict';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { SAMPLE_MERCHANTS } from '../../dev/fixtures/merchants.js';
import { loadMerchantIndex } from '../../src/core/merchants/merchant-index.js';
import { writeMerchantFile } from './write-merchant-file.js';

async function createOutputPath(context) {
  const directory = await mkdtemp(path.join(tmpdir(), 'merchants-'));
  context.after(() => rm(directory, { recursive: true }));
  return path.join(directory, 'merchants.json');
}

async function startServer(context, status, body) {
  const server = http.createServer((_request, response) => response.writeHead(status).end(body));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/v4/places`;
}

async function readNames(outputPath) {
  const { entries } = await loadMerchantIndex(JSON.parse(await readFile(outputPath, 'utf8')));
  return entries.map(({ merchant }) => merchant.name);
}

test('builds the file from a local export', async (context) => {
  const outputPath = await createOutputPath(context);
  const source = `${outputPath}.source`;
  await writeFile(source, JSON.stringify(SAMPLE_MERCHANTS));
  await writeMerchantFile({ source, outputPath });
  assert.deepEqual(
    await readNames(outputPath),
    SAMPLE_MERCHANTS.map(({ name }) => name),
  );
});

test('builds the file from a server', async (context) => {
  const outputPath = await createOutputPath(context);
  const places = [{ id: 1, name: 'Café Um', lat: 1, lon: 2, icon: 'local_cafe' }];
  await writeMerchantFile({
    source: await startServer(context, 200, JSON.stringify(places)),
    outputPath,
  });
  assert.deepEqual(await readNames(outputPath), ['Café Um']);
});

test('a failed download keeps the previous file', async (context) => {
  const outputPath = await createOutputPath(context);
  await writeFile(outputPath, 'previous');
  const source = await startServer(context, 503, 'busy');
  await assert.rejects(writeMerchantFile({ source, outputPath }), /HTTP 503/);
  assert.equal(await readFile(outputPath, 'utf8'), 'previous');
});
