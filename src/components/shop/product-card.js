import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useWindowDimensions, View } from 'react-native';

import { CARD_RADIUS } from '../../lib/metrics.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';

// Each backdrop keeps the muted text colour above a contrast of 4.5.
const BACKDROPS_BY_SCHEME = {
  light: { orange: '#fff3e6', violet: '#f5f1ff', blue: '#ecf5ff', green: '#ebf8ee' },
  dark: { orange: '#261606', violet: '#1b1430', blue: '#0b1b30', green: '#0a2113' },
};
const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.3;

export function useHasLargeText() {
  return useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
}

/** A way into the storefront. A wide card has its picture beside the text, others above it. */
export function ProductCard({ title, message, artwork: Artwork, tone, isWide = false, onPress }) {
  const styles = useStyles();
  const backgroundColor = BACKDROPS_BY_SCHEME[useTheme().scheme][tone];
  const hasLargeText = useHasLargeText();
  const isRow = isWide && !hasLargeText;
  return (
    <PressTarget
      aria-label={`${title}, ${message}`}
      pressedScale={0.97}
      onPress={onPress}
      style={[
        styles.card,
        isRow && styles.row,
        !isWide && !hasLargeText && styles.half,
        { backgroundColor },
      ]}
    >
      <View style={isRow ? styles.sideArtwork : styles.topArtwork}>
        <Artwork />
      </View>
      <View style={[styles.texts, isRow && styles.sideTexts]}>
        <Text variant={isWide ? 'header' : 'row'}>{title}</Text>
        <Text variant="caption" color="muted">
          {message}
        </Text>
        {isRow && (
          <View style={styles.arrow}>
            <Icon icon={ArrowRight} size={18} color="background" />
          </View>
        )}
      </View>
    </PressTarget>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 8, padding: 16, borderRadius: CARD_RADIUS },
  row: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    gap: 0,
    paddingLeft: 20,
    paddingRight: 10,
  },
  half: { flex: 1 },
  topArtwork: { height: 96 },
  sideArtwork: { width: '52%', height: 128 },
  texts: { gap: 2 },
  sideTexts: { flex: 1 },
  arrow: {
    width: 34,
    height: 34,
    marginTop: 12,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.foreground,
  },
}));
