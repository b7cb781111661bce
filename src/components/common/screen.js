import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Header } from './header.js';

const EDGE_PADDING = 12;

/**
 * A page: header, scrolling content and a footer that stays above the keyboard, all inside the
 * safe area. A virtualised list sets `isScrollable` to false and applies the page margin itself.
 */
export function Screen({
  title,
  leading = 'back',
  onLeave,
  trailing,
  footer,
  isScrollable = true,
  contentStyle,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasHeader = Boolean(title || trailing) || leading !== 'none';
  const safeBottomStyle = { paddingBottom: insets.bottom + EDGE_PADDING };
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {hasHeader && (
        <Header title={title} leading={leading} onLeave={onLeave} trailing={trailing} />
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + EDGE_PADDING}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={[styles.content, !footer && safeBottomStyle, contentStyle]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.body, contentStyle]}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, safeBottomStyle]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 8,
    paddingBottom: EDGE_PADDING,
  },
  footer: {
    gap: 10,
    paddingHorizontal: PAGE_MARGIN,
    paddingTop: 10,
    backgroundColor: colors.background,
  },
}));
