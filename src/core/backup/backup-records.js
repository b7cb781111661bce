/**
 * Converts between a backup's contents and its lines, one JSON `[type, value]` record each.
 *
 * Contents are `{ createdAt, settings, hotWalletName, wallets, devices, labels, lightning }`.
 * `labels` is an array of `[labelKey, label]`; `lightning` is the Lightning service's own data.
 */
import * as v from 'valibot';

import { ADDRESS_TYPES, HOT_WALLET_ID } from '../constants.js';
import { MAX_NOTE_LENGTH, MAX_TAG_LENGTH } from '../labels.js';
import { createCorruptError } from './backup-envelope.js';
import { backupSettingsSchema } from './backup-settings.js';

const MAX_TEXT_LENGTH = 200;

const createTextSchema = (maxLength) => v.pipe(v.string(), v.maxLength(maxLength));
const createPatternSchema = (pattern) =>
  v.pipe(createTextSchema(MAX_TEXT_LENGTH), v.regex(pattern));

const textSchema = createTextSchema(MAX_TEXT_LENGTH);
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const fingerprintSchema = createPatternSchema(/^[0-9a-f]{8}$/);
const addressTypeSchema = v.picklist(ADDRESS_TYPES);

const accountSchema = v.object({
  addressType: addressTypeSchema,
  path: createPatternSchema(/^m(\/\d+'){3}$/),
  xpub: createPatternSchema(/^[xt]pub[1-9A-HJ-NP-Za-km-z]{107}$/),
});

const RECORD_SCHEMAS = {
  createdAt: timestampSchema,
  settings: backupSettingsSchema,
  hotWalletName: textSchema,
  wallet: v.object({
    id: v.pipe(createPatternSchema(/^[\w-]+$/), v.notValue(HOT_WALLET_ID)),
    name: textSchema,
    kind: v.literal('hardware'),
    addressType: addressTypeSchema,
    backedUp: v.boolean(),
    createdAt: timestampSchema,
    deviceId: v.nullable(textSchema),
    hasPassphrase: v.boolean(),
    origin: v.literal('restored'),
    fingerprint: fingerprintSchema,
    accounts: v.pipe(v.array(accountSchema), v.minLength(1), v.maxLength(ADDRESS_TYPES.length)),
  }),
  device: v.object({
    id: textSchema,
    label: textSchema,
    model: textSchema,
    fingerprint: fingerprintSchema,
  }),
  label: v.tuple([
    createPatternSchema(/^(tx|payment|coin|address):/),
    v.object({
      note: createTextSchema(MAX_NOTE_LENGTH),
      tags: v.array(createTextSchema(MAX_TAG_LENGTH)),
      frozen: v.boolean(),
    }),
  ]),
  // The Lightning data with its lists emptied, and then each list item as [listName, item].
  lightning: v.record(v.string(), v.unknown()),
  lightningItem: v.tuple([v.string(), v.unknown()]),
};

const LIST_NAMES = { wallet: 'wallets', device: 'devices', label: 'labels' };
const REQUIRED_TYPES = ['createdAt', 'settings', 'hotWalletName', 'lightning'];
const recordSchema = v.tuple([v.picklist(Object.keys(RECORD_SCHEMAS)), v.unknown()]);

/** Yields the lines of `contents`. Fields that the format does not name are left out. */
export function* formatRecords(contents) {
  yield formatRecord('createdAt', contents.createdAt);
  yield* formatPreferenceRecords(contents);
  yield* formatLabelRecords(contents.labels);
  yield* formatLightningRecords(contents.lightning);
}

export function* formatPreferenceRecords({ settings, hotWalletName, wallets, devices }) {
  yield formatRecord('settings', settings);
  yield formatRecord('hotWalletName', hotWalletName);
  for (const wallet of wallets) yield formatRecord('wallet', wallet);
  for (const device of devices) yield formatRecord('device', device);
}

export function* formatLabelRecords(labels) {
  for (const entry of labels) yield formatRecord('label', entry);
}

export function* formatLightningRecords(lightning) {
  const lists = Object.entries(lightning).filter(([, value]) => Array.isArray(value));
  const emptyLists = Object.fromEntries(lists.map(([listName]) => [listName, []]));
  yield formatRecord('lightning', { ...lightning, ...emptyLists });
  for (const [listName, items] of lists) {
    for (const item of items) yield formatRecord('lightningItem', [listName, item]);
  }
}

/** Collects lines into contents. An invalid line, or a missing record, is BACKUP_CORRUPT. */
export function createRecordReader() {
  const contents = { wallets: [], devices: [], labels: [] };

  function readLine(line) {
    const [type, data] = validate(recordSchema, parseJson(line), 'unknown');
    const value = validate(RECORD_SCHEMAS[type], data, type);
    if (type === 'lightningItem') addLightningItem(value);
    else if (type in LIST_NAMES) contents[LIST_NAMES[type]].push(value);
    else contents[type] = value;
  }

  function addLightningItem([listName, item]) {
    const list = contents.lightning?.[listName];
    if (!Array.isArray(list)) throw createCorruptError('lightningItem names no list');
    list.push(item);
  }

  function getContents() {
    const missingType = REQUIRED_TYPES.find((type) => !(type in contents));
    if (missingType) throw createCorruptError(`record of type ${missingType} is missing`);
    return contents;
  }

  return { readLine, getContents };
}

/** Writing through the reader's schema keeps an export importable and its field order fixed. */
function formatRecord(type, value) {
  return JSON.stringify([type, validate(RECORD_SCHEMAS[type], value, type)]);
}

function validate(schema, value, type) {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) throw createCorruptError(`record of type ${type} fails its schema`);
  return result.output;
}

function parseJson(line) {
  try {
    return JSON.parse(line);
  } catch {
    throw createCorruptError(`line of ${line.length} characters is not JSON`);
  }
}
