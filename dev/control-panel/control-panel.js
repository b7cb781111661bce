import FlaskConical from 'lucide-react-native/icons/flask-conical';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { Icon } from '../../src/components/common/icon.js';
import { PressTarget } from '../../src/components/common/press-target.js';
import { GlassIconButton } from '../../src/components/glass/glass-icon-button.js';
import { createThemedStyles } from '../../src/providers/theme.js';
import { PanelContent } from './panel-content.js';

const MIN_SIDE_BY_SIDE_WIDTH = 860;
const FRAME_HEIGHT = 844;

/**
 * Wraps the app with the regtest controls: a column beside it in a wide window, and a drawer behind
 * an edge tab on a phone. The app keeps its place in the tree, so resizing never remounts it.
 */
export function ControlPanel({ application, regtest, children }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const closeButton = (
    <GlassIconButton
      icon={X}
      label="Close control panel"
      size={44}
      onPress={() => setIsOpen(false)}
    />
  );

  return (
    <View style={[styles.fill, isWide && styles.desk]}>
      <View role="main" style={isWide ? [styles.frame, styles.phone] : styles.fill}>
        {children}
      </View>
      <View
        role="complementary"
        aria-label="Control panel"
        style={isWide ? [styles.frame, styles.column] : [styles.drawer, !isOpen && styles.hidden]}
      >
        <PanelContent
          application={application}
          regtest={regtest}
          trailing={!isWide && closeButton}
        />
      </View>
      {!isWide && !isOpen && (
        <View style={styles.tabPosition}>
          <PressTarget
            aria-label="Open control panel"
            hitSlop={12}
            onPress={() => setIsOpen(true)}
            style={styles.tab}
          >
            <Icon icon={FlaskConical} size={13} color="background" />
          </PressTarget>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  desk: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 28,
    padding: 20,
    backgroundColor: colors.fill,
  },
  frame: {
    height: '100%',
    maxHeight: FRAME_HEIGHT,
    overflow: 'hidden',
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  phone: { width: 392, paddingTop: 12, boxShadow: '0 18px 50px rgba(0, 0, 0, 0.12)' },
  column: { width: 390 },
  drawer: {
    position: 'absolute',
    inset: 0,
    paddingTop: initialWindowMetrics?.insets.top,
    paddingBottom: initialWindowMetrics?.insets.bottom,
    backgroundColor: colors.background,
  },
  hidden: { display: 'none' },
  tabPosition: { position: 'absolute', top: '42%', right: 0 },
  tab: {
    width: 18,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: colors.muted,
  },
}));
