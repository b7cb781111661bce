import { encodeRecord } from '../storage/records.js';
import { readRebuildableRecord } from './rebuildable-record.js';

const STORAGE_KEY = 'spending/summary';
const FORMAT_VERSION = 1;

/**
 * What the node last reported, so that Spending shows before the node has started and while it
 * cannot run. It holds no channel state and no key, and the node's next report rebuilds it.
 */
export const EMPTY_SUMMARY = Object.freeze({
  installationId: null,
  nodeId: null,
  channels: [],
  balances: {
    canSendSat: 0,
    inboundCapacitySat: 0,
    anchorReserveSat: 0,
    anchorReserveTxids: [],
    items: [],
  },
  departedItems: [],
  peers: [],
  recentPayments: [],
  savingsTxids: [],
});

export async function readSummary(database) {
  return (await readRebuildableRecord(database, STORAGE_KEY, FORMAT_VERSION)) ?? EMPTY_SUMMARY;
}

export function writeSummary(database, summary) {
  return database.commit([{ key: STORAGE_KEY, value: encodeRecord(FORMAT_VERSION, summary) }]);
}
