import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { COLORS_BY_SCHEME } from '../lib/colors.js';

const SchemeContext = createContext('light');

export function ThemeProvider({ children }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return <SchemeContext value={scheme}>{children}</SchemeContext>;
}

/** The colours of the system's light or dark appearance. */
export function useTheme() {
  const scheme = useContext(SchemeContext);
  return { scheme, colors: COLORS_BY_SCHEME[scheme] };
}

/** Returns a hook that gives the styles of `getStyles(colors)` for the current appearance. */
export function createThemedStyles(getStyles) {
  const stylesByScheme = {
    light: StyleSheet.create(getStyles(COLORS_BY_SCHEME.light)),
    dark: StyleSheet.create(getStyles(COLORS_BY_SCHEME.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
