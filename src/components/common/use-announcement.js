import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/**
 * Has VoiceOver read `text` when it appears or changes. iOS has no live regions, so this goes with
 * every `aria-live`, which does the same on Android.
 */
export function useAnnouncement(text) {
  useEffect(() => {
    if (Platform.OS !== 'ios' || !text) return;
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text]);
}
