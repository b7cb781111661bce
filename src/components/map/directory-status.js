import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { ScrollView, StyleSheet } from 'react-native';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useApplication } from '../../providers/application.js';
import { SkeletonRows } from '../common/skeleton.js';
import { EmptyState } from '../common/status-view.js';
import { useTabInsets } from '../common/use-tab-insets.js';
import { GlassButton } from '../glass/glass-button.js';

/** What the panel shows while there are no merchants to list. */
export function DirectoryStatus({ status }) {
  const { merchants, services } = useApplication();
  const insets = useTabInsets();
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
      {status === 'loading' && <SkeletonRows rowCount={4} />}
      {status === 'missing' && (
        <EmptyState
          icon={MapPinOff}
          title="This build has no merchant data"
          message="BTC Map lists the places that accept bitcoin."
        >
          <GlassButton
            label="Open btcmap.org"
            variant="secondary"
            onPress={() => services.system.openUrl('https://btcmap.org/map')}
          />
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          title="Couldn’t load the places"
          message="Your funds are not affected."
        >
          <GlassButton label="Try again" onPress={() => merchants.load()} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN },
});
