import Building2 from 'lucide-react-native/icons/building-2';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useFormat } from '../../providers/format.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Divider } from '../common/section.js';
import { EmptyState } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { useTabInsets } from '../common/use-tab-insets.js';
import { GlassButton } from '../glass/glass-button.js';
import { Attribution } from './attribution.js';
import { getMerchantAppearance } from './merchant-appearance.js';
import { useDistanceText } from './use-directory.js';

/** Lists `cities` when given, otherwise `merchants`, under `header` and `title`. */
export function PlaceList(props) {
  const { header, title, merchants, cities, onMerchantPress, onCityPress, onClearSearch } = props;
  const insets = useTabInsets();
  const items = cities ?? merchants;
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [items]);
  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id ?? `${item.lat},${item.lon}`}
      renderItem={({ item }) =>
        cities ? (
          <CityRow city={item} onPress={onCityPress} />
        ) : (
          <MerchantRow merchant={item} onPress={onMerchantPress} />
        )
      }
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {items.length > 0 && (
            <Text variant="caption" color="muted" role="heading" aria-live="polite">
              {title}
            </Text>
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title="No places found"
          message="Try another name, city or category."
        >
          <GlassButton label="Show all places" variant="secondary" onPress={onClearSearch} />
        </EmptyState>
      }
      ListFooterComponent={<Attribution style={styles.attribution} />}
      windowSize={3}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    />
  );
}

const MerchantRow = memo(function MerchantRow({ merchant, onPress }) {
  const { label, icon, color } = getMerchantAppearance(merchant);
  return (
    <ListRow
      title={merchant.name}
      subtitle={[label, merchant.city].filter(Boolean).join(' · ')}
      value={useDistanceText(merchant)}
      leading={<IconBadge icon={icon} color={color} />}
      onPress={() => onPress(merchant)}
    />
  );
});

function CityRow({ city, onPress }) {
  const { formatCount } = useFormat();
  return (
    <ListRow
      title={city.name}
      subtitle={formatCount(city.merchantCount, 'place')}
      leading={<IconBadge icon={Building2} />}
      onPress={() => onPress(city)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
  header: { gap: 10, paddingTop: 4 },
  attribution: { alignItems: 'center' },
});
