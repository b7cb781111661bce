import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ScrollView, StyleSheet } from 'react-native';

import { MAX_QUERY_LENGTH } from '../../core/merchants/merchant-index.js';
import { MIN_TARGET_SIZE, PAGE_MARGIN } from '../../lib/metrics.js';
import { Chip } from '../common/chip.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { GlassField } from '../glass/glass-field.js';
import { CATEGORY_ICONS } from './category-icons.js';

const SUGGESTIONS = [
  { query: 'Food', icon: CATEGORY_ICONS.restaurant },
  { query: 'Coffee', icon: CATEGORY_ICONS.cafe },
  { query: 'Groceries', icon: CATEGORY_ICONS.groceries },
  { query: 'Hotel', icon: CATEGORY_ICONS.hotel },
  { query: 'Fuel', icon: CATEGORY_ICONS.fuel },
  { query: 'ATM', icon: CATEGORY_ICONS.atm },
];

export function SearchField({ query, onQueryChange, ...inputProps }) {
  const clearButton = (
    <PressTarget aria-label="Clear search" onPress={() => onQueryChange('')} style={styles.clear}>
      <Icon icon={X} size={20} color="muted" />
    </PressTarget>
  );
  return (
    <GlassField
      label="Search places"
      showsLabel={false}
      placeholder="Name, city or category"
      icon={Search}
      value={query}
      onChangeText={onQueryChange}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={query !== '' && clearButton}
      {...inputProps}
    />
  );
}

export function SearchSuggestions({ query, onQueryChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionsContent}
    >
      {SUGGESTIONS.map((suggestion) => {
        const isSelected = suggestion.query === query;
        return (
          <Chip
            key={suggestion.query}
            label={suggestion.query}
            icon={suggestion.icon}
            isSelected={isSelected}
            aria-selected={isSelected}
            onPress={() => onQueryChange(isSelected ? '' : suggestion.query)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  clear: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    marginRight: -12,
    alignItems: 'center',
    justifyContent: 'center',
  },
  suggestions: { marginHorizontal: -PAGE_MARGIN },
  suggestionsContent: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
