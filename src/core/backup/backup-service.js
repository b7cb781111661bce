import { createStore } from 'zustand/vanilla';

import { WalletError } from '../errors.js';
import { createSerialQueue } from '../scheduling.js';
import { decodeRecord, encodeRecord } from '../storage/records.js';
import { collectContents, mergeContents } from './backup-contents.js';
import { createContentsDigester } from './backup-digest.js';
import { decodeBackupFile, encodeBackupFile } from './backup-file.js';

const STORAGE_KEY = 'backup';
const FORMAT_VERSION = 1;
const EMPTY_RECORD = {
  lastExportedAtMs: null,
  exportedDigest: null,
  pendingSettings: null,
  isImportUnfinished: false,
};

/**
 * Exports and imports the backup file, and tracks whether the last one is out of date.
 * `pendingSettings` are imported settings that wait for the PIN; `hasImportFailed` is set while
 * the latest import has stopped part-way.
 */
export function createBackupService(dependencies) {
  const { services, settings, registry, labels, vault, lightning } = dependencies;
  const { database, files, network } = services;
  const store = createStore(() => ({
    isOutOfDate: false,
    lastExportedAtMs: null,
    pendingSettings: null,
    hasImportFailed: false,
  }));
  const enqueueTask = createSerialQueue();
  const digestContents = createContentsDigester();
  let record = EMPTY_RECORD;
  let subscriptions = [];
  let isStopped = false;
  let isRefreshQueued = false;

  function runTask(task) {
    return enqueueTask(() => {
      if (isStopped) throw new WalletError('WALLET_STOPPED', 'the backup service is stopped');
      return task();
    });
  }

  function publishRecord() {
    const { lastExportedAtMs, pendingSettings } = record;
    store.setState({ lastExportedAtMs, pendingSettings });
  }

  async function updateRecord(changes) {
    const value = encodeRecord(FORMAT_VERSION, { ...record, ...changes });
    await database.commit([{ key: STORAGE_KEY, value }]);
    record = { ...record, ...changes };
    publishRecord();
  }

  async function refreshStatus() {
    const contents = await collectContents(dependencies);
    const isOutOfDate =
      record.exportedDigest === null
        ? hasUserData(contents)
        : record.exportedDigest !== (await digestContents(contents));
    store.setState({ isOutOfDate });
  }

  function scheduleRefresh() {
    if (isRefreshQueued) return;
    isRefreshQueued = true;
    runTask(() => {
      isRefreshQueued = false;
      return refreshStatus();
      // Contents that cannot be digested are in no file. Exporting them shows the error.
    }).catch(() => store.setState({ isOutOfDate: true }));
  }

  function handleLightningChange(state, previous) {
    const fields = ['activities', 'channels', 'approvedPeers'];
    if (fields.some((field) => state[field] !== previous[field])) scheduleRefresh();
  }

  async function start() {
    record = decodeRecord(FORMAT_VERSION, await database.get(STORAGE_KEY)) ?? EMPTY_RECORD;
    publishRecord();
    store.setState({ hasImportFailed: record.isImportUnfinished });
    subscriptions = [
      ...[settings, registry, labels].map((source) => source.store.subscribe(scheduleRefresh)),
      lightning.store.subscribe(handleLightningChange),
    ];
    scheduleRefresh();
  }

  /** Resolves once nothing more will be written. */
  function stop() {
    isStopped = true;
    for (const unsubscribe of subscriptions.splice(0)) unsubscribe();
    return enqueueTask(() => {});
  }

  async function recordExport(contents) {
    await updateRecord({
      lastExportedAtMs: Date.parse(contents.createdAt),
      exportedDigest: await digestContents(contents),
    });
  }

  /** Builds the file and opens the share sheet with it. Only iOS reports a cancelled sheet. */
  async function exportBackup() {
    const contents = await collectContents(dependencies);
    const bytes = await vault.withSeed(async (seed) => {
      const fileBytes = await encodeBackupFile({ seed, network, contents });
      // A file that cannot be read must fail now, while the phone still has the data.
      await decodeBackupFile({ seed, network, bytes: fileBytes });
      return fileBytes;
    });
    const name = `backup-${contents.createdAt.slice(0, 10)}.holdfast`;
    if ((await files.shareFile({ name, bytes })) === 'cancelled') return;
    await runTask(async () => {
      await recordExport(contents);
      await refreshStatus();
    });
  }

  /** Merges a file into the wallet and resolves with its contents. A refused file changes nothing. */
  async function importBackup(bytes) {
    const contents = await vault.withSeed((seed) => decodeBackupFile({ seed, network, bytes }));
    await importContents(contents);
    return contents;
  }

  /** Merges the result of `decodeBackupFile`. */
  function importContents(contents) {
    return runTask(async () => {
      try {
        // Stored first, so that the next launch knows of an import that was killed.
        await updateRecord({ isImportUnfinished: true });
        const protectedChanges = await mergeContents(dependencies, contents);
        if (Object.keys(protectedChanges).length > 0) {
          await updateRecord({ pendingSettings: protectedChanges });
        }
        if (Date.parse(contents.createdAt) > record.lastExportedAtMs) await recordExport(contents);
        await updateRecord({ isImportUnfinished: false });
        store.setState({ hasImportFailed: false });
      } catch (error) {
        store.setState({ hasImportFailed: true });
        throw error;
      }
      await refreshStatus();
    });
  }

  /** The caller has asked for the PIN. */
  function applyPendingSettings() {
    return runTask(async () => {
      await settings.update(record.pendingSettings);
      await updateRecord({ pendingSettings: null });
    });
  }

  return {
    store,
    start,
    stop,
    exportBackup,
    importBackup,
    importContents,
    applyPendingSettings,
    discardPendingSettings: () => runTask(() => updateRecord({ pendingSettings: null })),
  };
}

/** Whether there is anything that the 12 words alone would not bring back. */
function hasUserData({ labels, wallets, lightning }) {
  const lightningLists = Object.values(lightning).filter(Array.isArray);
  return labels.size > 0 || wallets.length > 0 || lightningLists.some((list) => list.length > 0);
}
