import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import * as credentials from '../../dev/fixtures/credentials.js';
import { createTemporaryDirectory, runExpo } from './expo-command.js';

const PLATFORMS = ['ios', 'android'];
const TOOLING_SOURCE_PATTERN = /^\/?(dev|test|bench|scripts)\/|\.test\.js$/;

const outputDirectory = createTemporaryDirectory();
await runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  // The Hermes compiler is shipped for x86-64 Linux, but not for Arm.
  ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

for (const platform of PLATFORMS) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const mapFileName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'));
  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, mapFileName), 'utf8'));
  const bundle = readFileSync(join(bundleDirectory, mapFileName.replace(/\.map$/, '')));

  test(`the ${platform} bundle holds the production services and the engine page`, () => {
    assert.ok(sources.includes('/src/native/services.js'));
    assert.ok(bundle.includes('Content-Security-Policy'));
  });

  test(`the ${platform} bundle holds no tooling`, () => {
    assert.deepEqual(
      sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source)),
      [],
    );
  });

  test(`the ${platform} bundle holds no test mnemonic`, () => {
    const mnemonics = Object.entries(credentials).filter(([name]) => name.endsWith('_MNEMONIC'));
    assert.deepEqual(
      mnemonics.filter(([, mnemonic]) => bundle.includes(mnemonic)),
      [],
    );
  });
}
