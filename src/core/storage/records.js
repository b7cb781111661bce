import { WalletError } from '../errors.js';

/** Serializes `data` with the version of its format. */
export function encodeRecord(version, data) {
  return JSON.stringify({ version, data });
}

/**
 * Returns the data of a stored record, or null for a missing one (`text` is null).
 * A record from a newer release is refused, so that an older release never overwrites it.
 */
export function decodeRecord(version, text) {
  if (text === null) return null;
  const record = parseRecord(text);
  if (record.version !== version) {
    throw new WalletError(
      'STORAGE_VERSION_UNSUPPORTED',
      `record version ${record.version} is not the supported version ${version}`,
    );
  }
  return record.data;
}

function parseRecord(text) {
  try {
    const { version, data } = JSON.parse(text);
    return { version, data };
  } catch {
    // The parser's own message quotes the input, which can be a secret.
    throw new WalletError('STORAGE_CORRUPT', `record of ${text.length} characters is not JSON`);
  }
}
