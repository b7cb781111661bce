import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { Chip } from '../common/chip.js';
import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { useQuickPayUsage } from '../quick-pay/use-quick-pay-usage.js';
import { AttemptFailure } from './attempt-failure.js';
import { DetailsButton } from './details-button.js';

/** Follows a payment or a boost from Pending to Success or Error. */
export function AttemptScreen({ attempt, onClose }) {
  const { haptics } = useServices();
  const state = useStore(attempt.store);
  const { status } = state;

  useEffect(() => {
    if (status === 'succeeded') haptics.playSuccess();
    if (status === 'failed') haptics.playError();
  }, [status, haptics]);

  if (status === 'succeeded') return <AttemptSuccess {...{ attempt, state, onClose }} />;
  if (status === 'failed' || status === 'unconfirmed') {
    return <AttemptFailure {...{ attempt, state, onClose }} />;
  }
  return <AttemptPending {...{ attempt, state, onClose }} />;
}

function AttemptPending({ attempt, state, onClose }) {
  const { formatSats } = useFormat();
  const isNodeLoading = useStore(
    useRuntime().lightning.store,
    ({ status, routing }) => status !== 'ready' || ['loading', 'syncing'].includes(routing?.status),
  );

  function getText() {
    if (attempt.layer === 'onchain') {
      return { title: 'Sending', message: 'Handing your transaction to the network.' };
    }
    if (state.status === 'sending' && isNodeLoading) {
      return {
        title: 'Getting ready',
        message: 'Holdfast is finding a way to the recipient, and pays as soon as it has one.',
      };
    }
    return {
      title: state.status === 'pending' ? 'Payment pending' : 'Sending',
      message: `Your ${formatSats(attempt.amountSat)} are on their way. If the payment fails, they return to Spending. You can close this screen.`,
    };
  }

  return (
    <Screen leading="none" footer={<GlassButton label="Close" variant="plain" onPress={onClose} />}>
      <StatusView isBusy {...getText()} />
    </Screen>
  );
}

function AttemptSuccess({ attempt, state, onClose }) {
  const { formatNumber, formatSats, formatFeeRate } = useFormat();
  const { remainingSat } = useQuickPayUsage();
  const { plan } = attempt;
  const isBoost = plan?.kind === 'replacement' || plan?.kind === 'cpfp';
  const feeText = `fee ${formatSats(state.feeSat)}`;

  const footer = (
    <>
      <GlassButton label="Done" onPress={onClose} />
      <DetailsButton walletId={attempt.walletId} activityId={attempt.activityId} />
    </>
  );

  if (isBoost) {
    const feeRate = formatFeeRate(plan.packageFeeRateSatVb ?? plan.feeRateSatVb);
    return (
      <Screen leading="none" footer={footer}>
        <StatusView
          icon={Check}
          color="incoming"
          title="Boosted"
          message={`The transaction now offers ${feeRate}, for ${formatSats(plan.additionalFeeSat)} more.`}
        />
      </Screen>
    );
  }

  const caption = plan
    ? `Waiting for a block · ${feeText}`
    : `Arrived in ${formatNumber(Math.ceil(state.durationMs / 100) / 10)} s · ${feeText}`;
  return (
    <Screen leading="none" footer={footer}>
      <StatusView icon={Check} color="incoming">
        <View style={styles.summary}>
          <Text variant="header" role="heading" isCentered>
            Sent
          </Text>
          <AmountDisplay amountSat={attempt.amountSat} caption={caption} />
        </View>
        {state.isQuickPay && (
          <Chip label={`Quick pay · ${formatNumber(remainingSat)} left today`} />
        )}
      </StatusView>
      {!!attempt.successMessage && (
        <Notice title="From the recipient">
          <Text selectable>{attempt.successMessage}</Text>
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
