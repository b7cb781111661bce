import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { createFormatter } from '../lib/format.js';
import { ApplicationContext } from './application.js';
import { FormatterContext } from './format.js';
import { ThemeProvider } from './theme.js';

export function AppProviders({ application, children }) {
  const { services } = application;
  const { EngineHost } = services.nativeViews;
  const formatter = useMemo(() => createFormatter(services), [services]);
  return (
    <ApplicationContext value={application}>
      <FormatterContext value={formatter}>
        <GestureHandlerRootView style={styles.root}>
          {/* Outside every route guard, so that the node keeps running behind the lock screen. */}
          <EngineHost />
          <KeyboardProvider>
            <ThemeProvider>{children}</ThemeProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </FormatterContext>
    </ApplicationContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
