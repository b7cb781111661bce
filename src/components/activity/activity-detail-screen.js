import { useLocalSearchParams, useRouter } from 'expo-router';
import Rocket from 'lucide-react-native/icons/rocket';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';

import { getActivityNote } from '../../core/activity/activity-feed.js';
import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline } from '../../providers/application.js';
import { useActivities, useLabels, useTransferDirection } from '../../providers/wallet-data.js';
import { AmountDisplay } from '../common/amount-display.js';
import { IconBadge } from '../common/icon.js';
import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { EmptyState } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { NoteEditor } from '../labels/note-editor.js';
import { TagEditor } from '../labels/tag-editor.js';
import { getActivityAppearance } from './activity-appearance.js';
import { ActivityFacts } from './activity-facts.js';
import { getStatusExplanation } from './activity-status.js';
import { openActivity } from './open-activity.js';

export function ActivityDetailScreen() {
  const { id, walletId = HOT_WALLET_ID } = useLocalSearchParams();
  const activity = useActivities(walletId).find((candidate) => candidate.id === id);
  if (activity) return <ActivityDetail activity={activity} />;
  return (
    <Screen title="Activity">
      <EmptyState
        icon={SearchX}
        title="Payment not found"
        message="It is not in this wallet’s history. Go back to see your activity."
      />
    </Screen>
  );
}

function ActivityDetail({ activity }) {
  const note = useLabels((labelsByKey) => getActivityNote(activity, labelsByKey));
  const appearance = getActivityAppearance(activity, useTransferDirection(activity));
  const explanation = getStatusExplanation(activity);
  return (
    <Screen
      title={appearance.title}
      footer={activity.boostMethod ? <BoostButton activity={activity} /> : null}
    >
      <View style={styles.summary}>
        <IconBadge icon={appearance.icon} color={appearance.iconColor} size={84} />
        <AmountDisplay
          amountSat={appearance.amountSat}
          direction={appearance.amountDirection}
          color={appearance.isVoid ? 'muted' : 'foreground'}
          size={44}
        />
      </View>
      {!!explanation && <Notice message={explanation} />}
      {!!activity.replacedById && (
        <GlassButton
          variant="secondary"
          label="See the version that counts"
          onPress={() => openActivity({ id: activity.replacedById, walletId: activity.walletId })}
        />
      )}
      <ActivityFacts activity={activity} />
      <NoteEditor labelKey={activity.id} note={note} />
      <TagEditor labelKey={activity.id} />
    </Screen>
  );
}

function BoostButton({ activity }) {
  const router = useRouter();
  const isOffline = useIsOffline();
  const params = { walletId: activity.walletId, activityId: activity.id };
  return (
    <GlassButton
      label={isOffline ? 'Boost needs a connection' : 'Boost'}
      icon={Rocket}
      isDisabled={isOffline}
      onPress={() => router.navigate({ pathname: '/boost', params })}
    />
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 12 },
});
