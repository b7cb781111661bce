import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Runs the Expo CLI with no network. */
export function runExpo(commandArguments, projectDirectory = '.') {
  return promisify(execFile)('npx', ['expo', ...commandArguments], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** A directory that is deleted when the process exits. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'holdfast-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  return directory;
}
