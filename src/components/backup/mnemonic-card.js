import Eye from 'lucide-react-native/icons/eye';
import { View } from 'react-native';

import { createThemedStyles } from '../../providers/theme.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { WordColumns } from '../onboarding/word-columns.js';

/** The 12 words. While `words` is null they are not drawn at all, and the bars hint at nothing. */
export function MnemonicCard({ words, isRevealing, onReveal }) {
  const styles = useStyles();
  const isHidden = words === null;
  return (
    <GlassCard style={styles.card}>
      <View aria-hidden={isHidden} style={isHidden && styles.hidden}>
        <WordColumns
          rowGap={0}
          renderWord={(index) => (
            <View
              key={index}
              accessible={!isHidden}
              aria-label={isHidden ? undefined : `Word ${index + 1}, ${words[index]}`}
              style={styles.word}
            >
              <Text variant="caption" color="muted" isTabular style={styles.number}>
                {index + 1}
              </Text>
              {isHidden ? (
                <View style={styles.bar} />
              ) : (
                <Text variant="header">{words[index]}</Text>
              )}
            </View>
          )}
        />
      </View>
      {isHidden && (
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
  card: { paddingHorizontal: 14, paddingVertical: 18 },
  hidden: { opacity: 0.6 },
  word: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 50 },
  number: { minWidth: 20, textAlign: 'center' },
  bar: { flexBasis: '62%', height: 16, borderRadius: 8, backgroundColor: colors.border },
  overlay: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  button: { minWidth: 220 },
}));
