import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { ADDRESS_TYPES, AUTOPILOT_STRATEGIES, FIAT_CODES, MAX_AMOUNT_SAT } from './constants.js';
import { WalletError } from './errors.js';
import { createSerialQueue } from './scheduling.js';
import { decodeRecord, encodeRecord } from './storage/records.js';

const STORAGE_KEY = 'settings';
const FORMAT_VERSION = 1;

export const settingsSchema = v.strictObject({
  addressType: v.picklist(ADDRESS_TYPES),
  autopilotStrategy: v.nullable(v.picklist(AUTOPILOT_STRATEGIES)),
  biometrics: v.boolean(),
  fiatCode: v.picklist(FIAT_CODES),
  quickPayEnabled: v.boolean(),
  quickPayDailyLimitSat: v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT_SAT)),
  serverUrl: v.string(),
  serverCertificateFingerprint: v.nullable(v.string()),
  wakeToPay: v.boolean(),
  widgetsShowBalance: v.boolean(),
});

/** The user's preferences. The store changes only after the write has succeeded. */
export function createSettings({ cacheStorage, defaultServerUrl }) {
  const defaults = {
    addressType: 'p2wpkh',
    autopilotStrategy: 'largest',
    biometrics: false,
    fiatCode: 'USD',
    quickPayEnabled: false,
    quickPayDailyLimitSat: 5000,
    serverUrl: defaultServerUrl,
    serverCertificateFingerprint: null,
    wakeToPay: false,
    widgetsShowBalance: true,
  };
  const store = createStore(() => defaults);
  const enqueueWrite = createSerialQueue();

  /** Reads the stored settings. With none stored, as after a wipe, the defaults apply. */
  async function load() {
    const storedSettings = decodeRecord(FORMAT_VERSION, await cacheStorage.getItem(STORAGE_KEY));
    store.setState({ ...defaults, ...storedSettings });
  }

  function update(changes) {
    return enqueueWrite(async () => {
      const result = v.safeParse(settingsSchema, { ...store.getState(), ...changes });
      if (!result.success) throw new WalletError('SETTING_INVALID', v.summarize(result.issues));
      await cacheStorage.setItem(STORAGE_KEY, encodeRecord(FORMAT_VERSION, result.output));
      store.setState(result.output);
    });
  }

  return { store, defaults, load, update };
}
