import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MNEMONIC_WORD_COUNT } from '../../core/seed/mnemonic.js';

/** The window width, at normal text size, from which two columns fit the longest words. */
const MIN_TWO_COLUMN_WIDTH = 315;

/** Lays out `renderWord(index)` for the 12 words, in two columns or, for large text, in one. */
export function WordColumns({ rowGap, renderWord }) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const rowCount = MNEMONIC_WORD_COUNT / columnCount;
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} style={[styles.column, { gap: rowGap }]}>
          {Array.from({ length: rowCount }, (__, row) => renderWord(column * rowCount + row))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: 8 },
  column: { flex: 1, minWidth: 0 },
});
