import * as v from 'valibot';
import { WalletError } from '../errors.js';
import { MAX_MERCHANT_COUNT } from './merchant-file.js';

export const MAX_EXPORT_LENGTH = 64_000_000;
// Control characters, and the bidirectional overrides that can disguise a name.
const HIDDEN_CHARACTERS = /[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

const TextSchema = v.pipe(
  v.string(),
  v.maxLength(255),
  v.transform((text) => text.replace(HIDDEN_CHARACTERS, ' ').replace(/\s+/g, ' ').trim()),
  v.nonEmpty(),
);
const PaymentFlagSchema = v.fallback(v.nullable(v.boolean()), null);

const MerchantSchema = v.object({
  id: v.pipe(v.string(), v.regex(/^[\w:-]{1,64}$/)),
  name: v.pipe(TextSchema, v.notValue('Unnamed')),
  lat: v.pipe(v.number(), v.minValue(-90), v.maxValue(90)),
  lon: v.pipe(v.number(), v.minValue(-180), v.maxValue(180)),
  category: v.fallback(v.pipe(v.string(), v.regex(/^\w{1,64}$/)), 'question_mark'),
  city: v.fallback(v.nullable(TextSchema), null),
  acceptsLightning: PaymentFlagSchema,
  acceptsOnchain: PaymentFlagSchema,
  requiredAppUrl: v.fallback(v.nullable(v.pipe(TextSchema, v.regex(/^https?:\/\//))), null),
});

/**
 * Reads a JSON array of BTC Map v4 places or of `Merchant` records. Deleted, unnamed, invalid and
 * repeated entries are counted in `skippedCount`.
 */
export function parseMerchantExport(text) {
  const entries = parseEntries(text);
  const merchantsById = new Map();
  for (const entry of entries) {
    if (entry === null || typeof entry !== 'object' || entry.deleted_at) continue;
    const result = v.safeParse(MerchantSchema, 'category' in entry ? entry : convertPlace(entry));
    if (result.success) merchantsById.set(result.output.id, result.output);
  }
  if (merchantsById.size === 0) throw createExportError('has no valid merchant');
  return {
    merchants: [...merchantsById.values()],
    skippedCount: entries.length - merchantsById.size,
  };
}

function parseEntries(text) {
  if (text.length > MAX_EXPORT_LENGTH) {
    throw createExportError(`is longer than ${MAX_EXPORT_LENGTH} characters`);
  }
  let entries;
  try {
    entries = JSON.parse(text);
  } catch {
    throw createExportError('is not JSON');
  }
  if (!Array.isArray(entries)) throw createExportError('is not a JSON array');
  if (entries.length > MAX_MERCHANT_COUNT) {
    throw createExportError(`has more than ${MAX_MERCHANT_COUNT} entries`);
  }
  return entries;
}

function convertPlace(place) {
  return {
    id: place.osm_id ?? (Number.isInteger(place.id) ? `btcmap:${place.id}` : null),
    name: place.name,
    lat: place.lat,
    lon: place.lon,
    category: place.icon,
    city: place['osm:addr:city'],
    acceptsLightning: convertPaymentTag(place['osm:payment:lightning']),
    acceptsOnchain: convertPaymentTag(place['osm:payment:onchain']),
    requiredAppUrl: place.required_app_url,
  };
}

function convertPaymentTag(tag) {
  if (tag === 'yes' || tag === 'only') return true;
  return tag === 'no' ? false : null;
}

function createExportError(reason) {
  return new WalletError('MERCHANT_EXPORT_INVALID', `merchant export ${reason}`);
}
