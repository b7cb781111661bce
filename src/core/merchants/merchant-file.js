// The bundled merchant file. Its rows are kept as JSON text in chunks, so that loading the module
// costs nothing and each chunk is parsed in a time slice of its own.
import { WalletError } from '../errors.js';
import { normalizeSearchText } from '../search-text.js';
import { findTopCities } from './top-cities.js';

const MERCHANT_FILE_VERSION = 1;
export const MAX_MERCHANT_COUNT = 200_000;
const ROWS_PER_CHUNK = 500;
const MAX_CHUNK_LENGTH = 4_000_000;

/** Builds the file from validated merchants (see `parseMerchantExport`). */
export function encodeMerchantFile(merchants) {
  const chunks = [];
  for (let start = 0; start < merchants.length; start += ROWS_PER_CHUNK) {
    const rows = merchants.slice(start, start + ROWS_PER_CHUNK).map(encodeRow);
    chunks.push(escapeNonAscii(JSON.stringify(rows)));
  }
  return { version: MERCHANT_FILE_VERSION, topCities: findTopCities(merchants), chunks };
}

/** Throws unless `file` has the supported version and shape. */
export function checkMerchantFile(file) {
  if (file?.version !== MERCHANT_FILE_VERSION) {
    throw createFileError(`version is not the supported version ${MERCHANT_FILE_VERSION}`);
  }
  if (!Array.isArray(file.chunks) || !Array.isArray(file.topCities)) {
    throw createFileError('chunks or topCities is not an array');
  }
  if (file.chunks.length > MAX_MERCHANT_COUNT / ROWS_PER_CHUNK) {
    throw createFileError(`has more than ${MAX_MERCHANT_COUNT} merchants`);
  }
}

/** Returns the merchants of one chunk, each with the normalized `searchText` of name and city. */
export function decodeMerchantChunk(chunk) {
  if (typeof chunk !== 'string' || chunk.length > MAX_CHUNK_LENGTH) {
    throw createFileError(`chunk is not a string of at most ${MAX_CHUNK_LENGTH} characters`);
  }
  let rows;
  try {
    rows = JSON.parse(chunk);
  } catch {
    throw createFileError('chunk is not JSON');
  }
  if (!Array.isArray(rows) || !rows.every(isRow)) throw createFileError('chunk has an invalid row');
  return rows.map(decodeRow);
}

function encodeRow(merchant) {
  return [
    merchant.id,
    merchant.name,
    merchant.lat,
    merchant.lon,
    merchant.category,
    // Normalized here because `String.normalize` is a slow platform call on Hermes.
    normalizeSearchText(`${merchant.name} ${merchant.city ?? ''}`),
    merchant.city,
    merchant.acceptsLightning,
    merchant.acceptsOnchain,
    merchant.requiredAppUrl,
  ];
}

function decodeRow(row) {
  return {
    id: row[0],
    name: row[1],
    lat: row[2],
    lon: row[3],
    category: row[4],
    searchText: row[5],
    city: row[6],
    acceptsLightning: row[7],
    acceptsOnchain: row[8],
    requiredAppUrl: row[9],
  };
}

function isRow(row) {
  return (
    Array.isArray(row) &&
    row.length === 10 &&
    typeof row[1] === 'string' &&
    Number.isFinite(row[2]) &&
    Number.isFinite(row[3]) &&
    typeof row[5] === 'string'
  );
}

// One character outside ASCII makes Hermes store the whole chunk at two bytes a character.
function escapeNonAscii(json) {
  return json.replace(
    /[\u007f-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function createFileError(reason) {
  return new WalletError('MERCHANT_FILE_INVALID', `merchant file ${reason}`);
}
