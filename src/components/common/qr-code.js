import { useWindowDimensions, View } from 'react-native';
import QrCodeSvg from 'react-native-qrcode-svg';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Skeleton } from './skeleton.js';

const MAX_CARD_SIZE = 320;
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;
const QUIET_ZONE = 20;
const CARD_RADIUS = 28;

/** A QR code, black on white in both appearances. Without a `value` it is a skeleton. */
export function QrCode({ value, label }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.floor(
    Math.min(MAX_CARD_SIZE, width - 2 * PAGE_MARGIN, height * MAX_WINDOW_HEIGHT_FRACTION),
  );
  if (!value) {
    return <Skeleton width={size} height={size} radius={CARD_RADIUS} style={styles.centered} />;
  }
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.centered, styles.card, { width: size, height: size }]}
    >
      <QrCodeSvg value={value} size={size - 2 * QUIET_ZONE} ecl="L" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  centered: { alignSelf: 'center' },
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: '#ffffff',
    boxShadow: '0 5px 16px rgba(0, 0, 0, 0.05)',
  },
}));
