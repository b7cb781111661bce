import { useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Tag from 'lucide-react-native/icons/tag';
import { useDeferredValue, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { listTags } from '../../core/activity/activity-feed.js';
import { createActivitySearch } from '../../core/activity/activity-search.js';
import { HOT_WALLET_ID } from '../../core/constants.js';
import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useActivities, useLabels } from '../../providers/wallet-data.js';
import { Chip } from '../common/chip.js';
import { Screen } from '../common/screen.js';
import { EmptyState } from '../common/status-view.js';
import { GlassField } from '../glass/glass-field.js';
import { ActivityRows } from './activity-rows.js';

const MAX_QUERY_LENGTH = 200;
const MAX_TAG_CHIP_COUNT = 30;
const NO_CRITERIA = { query: '', filter: 'all', tag: null };
const FILTER_LABELS = {
  all: 'All',
  sent: 'Sent',
  received: 'Received',
  pending: 'Pending',
  onchain: 'Savings',
  lightning: 'Spending',
};

export function ActivitySearchScreen() {
  const { walletId = HOT_WALLET_ID } = useLocalSearchParams();
  const activities = useActivities(walletId);
  const labelsByKey = useLabels((labels) => labels);
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const deferredCriteria = useDeferredValue(criteria);

  const searchActivities = useMemo(
    () => createActivitySearch(activities, labelsByKey),
    [activities, labelsByKey],
  );
  const results = useMemo(
    () => searchActivities(deferredCriteria),
    [searchActivities, deferredCriteria],
  );
  const tags = useMemo(() => listTags(labelsByKey).slice(0, MAX_TAG_CHIP_COUNT), [labelsByKey]);
  const changeCriteria = (changes) => setCriteria({ ...criteria, ...changes });

  return (
    <Screen title="Activity" isScrollable={false}>
      <GlassField
        label="Search activity"
        showsLabel={false}
        icon={Search}
        placeholder="Note, tag, amount or ID"
        value={criteria.query}
        onChangeText={(query) => changeCriteria({ query })}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.field}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {Object.entries(FILTER_LABELS).map(([filter, label]) => (
          <Chip
            key={filter}
            role="radio"
            label={label}
            aria-checked={criteria.filter === filter}
            isSelected={criteria.filter === filter}
            onPress={() => changeCriteria({ filter })}
          />
        ))}
        {tags.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            icon={Tag}
            aria-checked={criteria.tag === tag}
            isSelected={criteria.tag === tag}
            onPress={() => changeCriteria({ tag: criteria.tag === tag ? null : tag })}
          />
        ))}
      </ScrollView>
      <ActivityRows
        activities={results}
        emptyState={
          <EmptyState icon={SearchX} title="Nothing found" message="Try another word or filter.">
            <Chip label="Show everything" onPress={() => setCriteria(NO_CRITERIA)} />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: PAGE_MARGIN, marginTop: 4 },
  filterBar: { flexGrow: 0, flexShrink: 0, marginTop: 8 },
  filters: { gap: 8, paddingHorizontal: PAGE_MARGIN },
});
