import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../providers/theme.js';

// Opacities by their offset from the top.
const STOPS_BY_EDGE = {
  top: [
    { offset: 0, opacity: 0.95 },
    { offset: 0.55, opacity: 0.75 },
    { offset: 1, opacity: 0 },
  ],
  bottom: [
    { offset: 0, opacity: 0 },
    { offset: 0.45, opacity: 0.92 },
    { offset: 1, opacity: 1 },
  ],
};

/** Fades content into the page colour behind the status bar ('top') or the tab bar ('bottom'). */
export function EdgeFade({ edge, height }) {
  const { background } = useTheme().colors;
  const gradientId = `${edge}-fade`;
  return (
    <View aria-hidden style={[styles.fade, styles[edge]]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {STOPS_BY_EDGE[edge].map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={background} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
});
