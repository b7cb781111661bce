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
import { useAnnouncement } from '../common/use-announcement.js';
import { GlassButton } from '../glass/glass-button.js';
import { useQuickPayUsage } from '../quick-pay/use-quick-pay-usage.js';
import { AttemptFailure } from './attempt-failure.js';
import { DetailsButton } from './details-button.js';
import { useIsArmed } from './use-is-armed.js';

const PENDING_TEXT = {
  broadcasting: { title: 'Sending', message: 'Handing your transaction to the network.' },
  routing: {
    title: 'Getting ready',
    message:
      'Holdfast is finding a way to the recipient. It pays as soon as it has one, even if you close this screen.',
  },
  starting: { title: 'Sending', message: 'Starting your payment.' },
  inFlight: {
    title: 'Payment pending',
    message: 'You can close this screen. If the payment fails, the sats return to Spending.',
  },
};

/** Follows a payment or a boost from Pending to Success or Error. */
export function AttemptScreen({ attempt, onClose, onChangeFee }) {
  const { haptics } = useServices();
  const state = useStore(attempt.store);
  const { status } = state;

  useEffect(() => {
    if (status === 'succeeded') haptics.playSuccess();
    if (status === 'failed') haptics.playError();
  }, [status, haptics]);

  if (status === 'succeeded') return <AttemptSuccess {...{ attempt, state, onClose }} />;
  if (status === 'failed' || status === 'unconfirmed') {
    return <AttemptFailure {...{ attempt, state, onClose, onChangeFee }} />;
  }
  return <AttemptPending {...{ attempt, state, onClose }} />;
}

function AttemptPending({ attempt, state, onClose }) {
  const isArmed = useIsArmed();
  const isNodeLoading = useStore(
    useRuntime().lightning.store,
    ({ status, routing }) => status !== 'ready' || ['loading', 'syncing'].includes(routing?.status),
  );

  function getStage() {
    if (attempt.layer === 'onchain') return 'broadcasting';
    if (state.status !== 'sending') return 'inFlight';
    return isNodeLoading ? 'routing' : 'starting';
  }

  const { title, message } = PENDING_TEXT[getStage()];
  return (
    <Screen
      leading="none"
      footer={<GlassButton label="Close" variant="plain" isDisabled={!isArmed} onPress={onClose} />}
    >
      <StatusView isBusy>
        <Summary title={title} amountSat={isBoost(attempt) ? null : attempt.amountSat} />
        <Text color="muted" isCentered>
          {message}
        </Text>
      </StatusView>
    </Screen>
  );
}

function Summary({ title, amountSat, caption }) {
  useAnnouncement(title);
  return (
    <View style={styles.summary}>
      <Text variant="header" role="heading" isCentered>
        {title}
      </Text>
      {amountSat !== null && <AmountDisplay amountSat={amountSat} caption={caption} />}
    </View>
  );
}

function isBoost({ plan }) {
  return plan?.kind === 'replacement' || plan?.kind === 'cpfp';
}

function AttemptSuccess({ attempt, state, onClose }) {
  const { formatNumber, formatSats, formatFeeRate } = useFormat();
  const { remainingSat } = useQuickPayUsage();
  const { plan } = attempt;
  const feeText = `fee ${formatSats(state.feeSat)}`;

  const footer = (
    <>
      <GlassButton label="Done" onPress={onClose} />
      <DetailsButton walletId={attempt.walletId} activityId={attempt.activityId} />
    </>
  );

  if (isBoost(attempt)) {
    const feeRate = formatFeeRate(plan.packageFeeRateSatVb ?? plan.feeRateSatVb);
    return (
      <Screen leading="none" footer={footer}>
        <StatusView
          icon={Check}
          color="incoming"
          title="Boosted"
          message={`It now offers ${feeRate}.\nExtra fee: ${formatSats(plan.additionalFeeSat)}.`}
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
        <Summary title="Sent" amountSat={attempt.amountSat} caption={caption} />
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
