import Eye from 'lucide-react-native/icons/eye';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles } from '../../providers/theme.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { WordColumns } from '../onboarding/word-columns.js';

const SHORT_WINDOW_HEIGHT = 700;

/** The 12 words. While `words` is null they are not drawn at all, and the bars hint at nothing. */
export function MnemonicCard({ words, isRevealing, onReveal }) {
  const styles = useStyles();
  const rowStyle = [
    styles.row,
    useWindowDimensions().height < SHORT_WINDOW_HEIGHT && styles.shortRow,
  ];

  const renderBar = (index) => (
    <View key={index} style={rowStyle}>
      <View style={styles.bar} />
    </View>
  );
  const renderWord = (index) => (
    <View key={index} accessible aria-label={`Word ${index + 1}, ${words[index]}`} style={rowStyle}>
      <Text variant="caption" color="muted" isTabular style={styles.number}>
        {index + 1}
      </Text>
      <Text variant="header">{words[index]}</Text>
    </View>
  );

  return (
    <GlassCard style={styles.card}>
      <WordColumns rowGap={0} renderWord={words === null ? renderBar : renderWord} />
      {words === null && (
        <View style={styles.overlay}>
          <GlassButton
            icon={Eye}
            label="Show my words"
            isBusy={isRevealing}
            onPress={onReveal}
            style={styles.button}
          />
        </View>
      )}
    </GlassCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingHorizontal: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 50 },
  shortRow: { minHeight: 40 },
  number: { minWidth: 20, textAlign: 'center' },
  bar: { flex: 1, height: 18, marginHorizontal: 12, borderRadius: 9, backgroundColor: colors.fill },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  button: { minWidth: 220 },
}));
