// Stand-ins for calls that have an effect outside the app. Each records what it was asked to do.

export function createFakeSystem() {
  const openedUrls = [];
  return {
    appVersion: '1.0.0',
    openedUrls,
    openSettings: async () => void openedUrls.push('app-settings:'),
    openUrl: async (url) => void openedUrls.push(url),
  };
}

export function createFakeSharing() {
  const sharedTexts = [];
  return { sharedTexts, shareText: async (text) => void sharedTexts.push(text) };
}

export function createFakeHaptics() {
  const playedEffects = [];
  return {
    playedEffects,
    playSelection: () => playedEffects.push('selection'),
    playSuccess: () => playedEffects.push('success'),
    playError: () => playedEffects.push('error'),
  };
}
