import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useServices } from '../../providers/application.js';
import { Text } from '../common/text.js';

const FRAME_SIZE = 220;
const FRAME_PATH = [
  'M2 22V14A12 12 0 0 1 14 2H22',
  'M78 2H86A12 12 0 0 1 98 14V22',
  'M98 78V86A12 12 0 0 1 86 98H78',
  'M22 98H14A12 12 0 0 1 2 86V78',
].join('');
// The overlay lies on the camera's picture, so it is the same in both themes.
const OVERLAY_COLOR = '#ffffff';

/** The camera's picture with a frame to aim with. The camera runs only while `isActive`. */
export function Viewfinder({ isActive, hint = 'Point at a payment’s QR code', ...scannerProps }) {
  const { Scanner } = useServices().nativeViews;
  return (
    <View style={styles.viewfinder}>
      {isActive && <Scanner {...scannerProps} style={StyleSheet.absoluteFill} />}
      <View aria-hidden>
        <Svg width={FRAME_SIZE} height={FRAME_SIZE} viewBox="0 0 100 100">
          <Path
            d={FRAME_PATH}
            fill="none"
            stroke={OVERLAY_COLOR}
            strokeWidth={2.6}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <View style={styles.hint}>
        <Text variant="caption" isCentered style={styles.hintText}>
          {hint}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    borderRadius: 36,
    overflow: 'hidden',
    backgroundColor: '#141415',
  },
  hint: {
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: 18,
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  hintText: { color: OVERLAY_COLOR },
});
