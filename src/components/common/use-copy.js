import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../providers/application.js';

const CONFIRMATION_DURATION_MS = 2000;

/** `copyText` writes to the clipboard; `isCopied` is true for a moment afterwards. */
export function useCopy() {
  const { clipboard, haptics } = useServices();
  const [isCopied, setIsCopied] = useState(false);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyText(text) {
    await clipboard.setText(text);
    haptics.playSelection();
    AccessibilityInfo.announceForAccessibility('Copied');
    setIsCopied(true);
  }

  return { isCopied, copyText };
}
