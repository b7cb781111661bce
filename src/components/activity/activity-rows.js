import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useFormat } from '../../providers/format.js';
import { useNow } from '../../providers/use-now.js';
import { Divider } from '../common/section.js';
import { Text } from '../common/text.js';
import { ActivityRow } from './activity-row.js';

const DAY_CHECK_INTERVAL_MS = 60_000;

// A new payment belongs at the top of the screen, not above the scroll position.
const SCROLL_ANCHORING = { disabled: true };

const getActivityKey = (activity) => activity.id;

/** A virtualised list of activities under day headings. Other props go to the list. */
export function ActivityRows({ activities, header, emptyState, bottomInset, ...listProps }) {
  const { formatDay } = useFormat();
  const insets = useSafeAreaInsets();
  // Renders again as time passes, so that "Today" becomes "Yesterday".
  useNow(DAY_CHECK_INTERVAL_MS);

  function renderItem({ item: activity, index }) {
    const day = formatDay(activity.createdAt);
    const isFirstOfDay = index === 0 || formatDay(activities[index - 1].createdAt) !== day;
    return <ActivityItem activity={activity} heading={isFirstOfDay ? day : null} />;
  }

  return (
    <FlashList
      data={activities}
      keyExtractor={getActivityKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: PAGE_MARGIN,
        paddingBottom: bottomInset ?? insets.bottom + PAGE_MARGIN,
      }}
      {...listProps}
    />
  );
}

const ActivityItem = memo(function ActivityItem({ activity, heading }) {
  return (
    <View>
      {heading ? (
        <Text variant="caption" color="muted" role="heading" style={styles.heading}>
          {heading}
        </Text>
      ) : (
        <Divider />
      )}
      <ActivityRow activity={activity} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: 14 },
});
