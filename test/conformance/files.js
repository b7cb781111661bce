import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Reads a JSON file below CONFORMANCE_DIRECTORY, such as 'vectors/bip39.json'. */
export function readConformanceFile(relativePath) {
  const directory = process.env.CONFORMANCE_DIRECTORY;
  if (!directory) {
    throw new Error('CONFORMANCE_DIRECTORY must name the directory with vectors/ and inputs/');
  }
  return JSON.parse(readFileSync(join(directory, relativePath), 'utf8'));
}
