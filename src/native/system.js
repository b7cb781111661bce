import Constants from 'expo-constants';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';

export const system = {
  appVersion: Constants.expoConfig?.version,
  openSettings: () => openSettings(),
  openUrl: (url) => openURL(url),
};

export const clock = {
  now: () => Date.now(),
  getMonotonicMs: () => performance.now(),
};

export function getLocale() {
  return getLocales()[0].languageTag;
}
