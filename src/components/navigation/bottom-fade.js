import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../providers/theme.js';

/** Fades scrolling content into the page colour behind the tab bar. */
export function BottomFade({ height }) {
  const { background } = useTheme().colors;
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottom-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={background} stopOpacity="0" />
            <Stop offset="0.45" stopColor={background} stopOpacity="0.92" />
            <Stop offset="1" stopColor={background} stopOpacity="1" />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
