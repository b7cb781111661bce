import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gzipSync } from 'node:zlib';

import { build } from 'esbuild';

// Builds the page that runs the Lightning engine in a WebView: one HTML string, with the script
// and LDK's gzipped WebAssembly inlined, so that the page loads nothing.

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'generated');
const PAGE_PATH = join(OUTPUT_DIRECTORY, 'engine-page.json');
const MANIFEST_PATH = join(OUTPUT_DIRECTORY, 'engine-manifest.json');
const WASM_PATH = 'node_modules/lightningdevkit/liblightningjs.wasm';
// Android passes inline HTML as a base64 URL, which Chromium limits to 20 MiB.
const MAX_PAGE_LENGTH = 14 * 1024 * 1024;

function hashFiles(paths) {
  const hash = createHash('sha256');
  for (const path of paths.map((relativePath) => join(ROOT_DIRECTORY, relativePath))) {
    hash.update(existsSync(path) ? readFileSync(path) : 'missing');
  }
  return hash.digest('hex');
}

function isUpToDate() {
  if (!existsSync(PAGE_PATH) || !existsSync(MANIFEST_PATH)) return false;
  const { sourcePaths, sourceHash } = JSON.parse(readFileSync(MANIFEST_PATH, 'utf8'));
  return hashFiles(sourcePaths) === sourceHash;
}

function createPage(script, wasmBytes) {
  const scriptHash = createHash('sha256').update(script).digest('base64');
  const policy = `default-src 'none'; base-uri 'none'; form-action 'none'; script-src 'sha256-${scriptHash}' 'wasm-unsafe-eval'`;
  return [
    '<!doctype html><html><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '</head><body>',
    `<script id="wasm" type="text/plain">${gzipSync(wasmBytes).toString('base64')}</script>`,
    `<script>${script}</script>`,
    '</body></html>',
  ].join('');
}

/** A bundler that is watching never sees half a file. */
function writeJsonAtomically(path, value) {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  writeFileSync(temporaryPath, JSON.stringify(value));
  renameSync(temporaryPath, path);
}

async function buildPage() {
  const { outputFiles, metafile } = await build({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['src/engine/page.js'],
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari16', 'chrome97'],
    // LDK imports it only where the runtime has no global `crypto`.
    external: ['crypto'],
    metafile: true,
    write: false,
  });
  const html = createPage(outputFiles[0].text, readFileSync(join(ROOT_DIRECTORY, WASM_PATH)));
  if (html.length > MAX_PAGE_LENGTH) {
    throw new Error(`the page has ${html.length} characters; the limit is ${MAX_PAGE_LENGTH}`);
  }
  // The lock file stands for every dependency.
  const sourcePaths = [
    'package-lock.json',
    'scripts/build-engine.js',
    ...Object.keys(metafile.inputs).filter((path) => !path.includes('node_modules/')),
  ];
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeJsonAtomically(PAGE_PATH, { html });
  writeJsonAtomically(MANIFEST_PATH, { sourcePaths, sourceHash: hashFiles(sourcePaths) });
  console.log(`Built the engine page (${(html.length / 1e6).toFixed(1)} MB)`);
}

if (!isUpToDate()) await buildPage();
