import * as v from 'valibot';

import { parseServerUrl } from '../chain/server-url.js';
import { settingsSchema } from '../settings.js';

const SIMPLE_SETTING_NAMES = [
  'addressType',
  'autopilotStrategy',
  'fiatCode',
  'widgetsShowBalance',
  'quickPayEnabled',
  'quickPayDailyLimitSat',
];

/**
 * The settings in a backup. `server` is null for the default server. Biometrics and wake to pay
 * depend on one phone's permissions, so they stay out.
 */
export const backupSettingsSchema = v.object({
  ...v.pick(settingsSchema, SIMPLE_SETTING_NAMES).entries,
  server: v.nullable(
    v.object({
      url: v.pipe(v.string(), v.check(isValidServerUrl)),
      certificateFingerprint: settingsSchema.entries.serverCertificateFingerprint,
    }),
  ),
});

/** The part of the `settings` service's state that goes into a backup. */
export function getBackupSettings(settings) {
  const state = settings.store.getState();
  const server = {
    url: state.serverUrl,
    certificateFingerprint: state.serverCertificateFingerprint,
  };
  return {
    ...Object.fromEntries(SIMPLE_SETTING_NAMES.map((name) => [name, state[name]])),
    server: state.serverUrl === settings.defaults.serverUrl ? null : server,
  };
}

/**
 * What importing `backupSettings` changes, as `{ changes, protectedChanges }`. A setting that the
 * user has changed on this phone stays. `protectedChanges` need the PIN.
 */
export function planSettingsImport(settings, backupSettings) {
  const state = settings.store.getState();
  const changes = {};
  const protectedChanges = {};
  for (const name of SIMPLE_SETTING_NAMES) {
    const value = backupSettings[name];
    if (state[name] !== settings.defaults[name] || value === state[name]) continue;
    const needsPin =
      name === 'quickPayEnabled' || (name === 'quickPayDailyLimitSat' && value > state[name]);
    (needsPin ? protectedChanges : changes)[name] = value;
  }
  const { server } = backupSettings;
  if (server && state.serverUrl === settings.defaults.serverUrl && server.url !== state.serverUrl) {
    protectedChanges.serverUrl = server.url;
    protectedChanges.serverCertificateFingerprint = server.certificateFingerprint;
  }
  return { changes, protectedChanges };
}

function isValidServerUrl(url) {
  try {
    parseServerUrl(url);
    return true;
  } catch {
    return false;
  }
}
