import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';

export const FONT_ASSETS = { Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold, Inter_900Black };

// Android selects a bundled font by family name alone, so each weight is its own family.
export const TEXT_STYLES = {
  amount: { fontFamily: 'Inter_900Black', fontSize: 48, letterSpacing: -1.5 },
  title: { fontFamily: 'Inter_900Black', fontSize: 30, lineHeight: 35, letterSpacing: -0.7 },
  header: { fontFamily: 'Inter_800ExtraBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: 'Inter_900Black', fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  row: { fontFamily: 'Inter_800ExtraBold', fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  caption: { fontFamily: 'Inter_700Bold', fontSize: 13, lineHeight: 18 },
  tab: { fontFamily: 'Inter_800ExtraBold', fontSize: 11, lineHeight: 14 },
};

/** Text that is already large grows less with the system text size. */
export const MAX_FONT_SCALES = { amount: 1, title: 1.4, header: 1.5, button: 1.6, tab: 1.2 };
export const DEFAULT_MAX_FONT_SCALE = 2;
