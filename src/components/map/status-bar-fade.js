import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../providers/theme.js';

/** Keeps the status bar readable over the pins. */
export function StatusBarFade({ height }) {
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="status-bar-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity="0.95" />
            <Stop offset="0.55" stopColor={background} stopOpacity="0.75" />
            <Stop offset="1" stopColor={background} stopOpacity="0" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#status-bar-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
