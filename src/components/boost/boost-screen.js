import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useOnchainWallet } from '../../providers/application.js';
import { Screen } from '../common/screen.js';
import { SkeletonRows } from '../common/skeleton.js';
import { ErrorState } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';
import { AttemptScreen } from '../send/attempt-screen.js';
import { useAsyncResult } from '../send/use-async-result.js';
import { useCloseRoute } from '../send/use-close-route.js';
import { useConfirmation } from '../send/use-confirmation.js';
import { BoostForm } from './boost-form.js';

/** Raises the fee of a pending transaction: by replacing it, or by spending one of its outputs. */
export function BoostScreen() {
  const { walletId, activityId } = useLocalSearchParams();
  const wallet = useOnchainWallet(walletId);
  const confirmation = useConfirmation();
  const closeScreen = useCloseRoute();
  const loadLimits = useCallback(() => wallet.getBoostLimits(activityId), [wallet, activityId]);
  const { value: limits, error, reload } = useAsyncResult(loadLimits);

  if (confirmation.attempt) {
    return (
      <AttemptScreen
        attempt={confirmation.attempt}
        onClose={closeScreen}
        onChangeFee={confirmation.discardAttempt}
      />
    );
  }
  if (limits) return <BoostForm {...{ wallet, activityId, limits, confirmation }} />;

  const isFinal = error?.code === 'BOOST_UNAVAILABLE';
  const footer = (
    <GlassButton label={isFinal ? 'Done' : 'Try again'} onPress={isFinal ? closeScreen : reload} />
  );
  return (
    <Screen title="Boost" leading="close" footer={error && footer}>
      {error ? <ErrorState error={error} /> : <SkeletonRows rowCount={4} />}
    </Screen>
  );
}
