import { DarkTheme, DefaultTheme } from 'expo-router';
import { Platform } from 'react-native';

import { COLORS_BY_SCHEME } from './colors.js';

const createTheme = (baseTheme, { background }) => ({
  ...baseTheme,
  colors: { ...baseTheme.colors, background },
});

/** A native stack paints its own background, which shows around a screen during a transition. */
export const NAVIGATION_THEMES = {
  light: createTheme(DefaultTheme, COLORS_BY_SCHEME.light),
  dark: createTheme(DarkTheme, COLORS_BY_SCHEME.dark),
};

export function getStackOptions(colors) {
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}

/** A flow with several steps. An Android sheet cannot hold a stack. */
export const MODAL_OPTIONS = { presentation: 'modal' };

/**
 * iOS takes the views below a 'fullScreenModal' out of the window, which suspends the engine's
 * WebView. A 'transparentModal' keeps them, and each of these screens is opaque by itself.
 */
export const FULL_SCREEN_MODAL_OPTIONS = {
  presentation: Platform.OS === 'ios' ? 'transparentModal' : 'fullScreenModal',
};

/** The storefront is drawn above the navigator, so it cannot follow a transition or a swipe. */
export const STOREFRONT_OPTIONS = { animation: 'none', gestureEnabled: false };

/** A short task, as tall as its content. Its screen is a `Sheet`. */
export const SHEET_OPTIONS = {
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetCornerRadius: 32,
  sheetGrabberVisible: true,
};
