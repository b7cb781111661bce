import { ScrollView, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT } from '../../lib/metrics.js';
import { Chip } from '../common/chip.js';

/** A row of words to pick from. Picking one leaves the keyboard open. */
export function WordSuggestions({ words, onSelect }) {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {words.map((word) => (
        <Chip key={word} label={word} onPress={() => onSelect(word)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, minHeight: BUTTON_HEIGHT },
  content: { alignItems: 'center', gap: 8 },
});
