import { useRouter } from 'expo-router';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasErrorCode } from '../../core/errors.js';
import { MIN_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { useOnchainWallet, useRuntime } from '../../providers/application.js';
import { useErrorText, useFormat } from '../../providers/format.js';
import { Chip } from '../common/chip.js';
import { DetailRow } from '../common/detail-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';
import { ToggleRow } from '../common/toggle-row.js';
import { usePlan } from '../fees/use-plan.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { useDraft, useSendFlow } from '../send/send-flow-context.js';
import { useCloseRoute } from '../send/use-close-route.js';
import { usePaymentMethod } from '../send/use-payment-method.js';
import { useSendPlanner } from '../send/use-send-planner.js';
import { AUTOPILOT_OPTIONS } from './autopilot-options.js';
import { CoinList, useCoinSelection } from './coin-list.js';

/** Chooses the coins of the payment under review. The choice applies when the user accepts it. */
export function CoinControlScreen() {
  const router = useRouter();
  const draft = useDraft();
  const { payments } = useRuntime();
  const { feeChoice } = useSendFlow();
  const { formatCount } = useFormat();
  const closeScreen = useCloseRoute();
  const wallet = useOnchainWallet(draft.walletId);
  const { amountSat } = usePaymentMethod(draft);
  const [isAutopilotOn, setIsAutopilotOn] = useState(draft.autopilotStrategy !== null);
  const [strategy, setStrategy] = useState(draft.autopilotStrategy ?? 'largest');
  const [chosenOutpoints, setChosenOutpoints] = useState(draft.selectedOutpoints);
  const selection = useCoinSelection(wallet, chosenOutpoints);

  const choice = {
    autopilotStrategy: isAutopilotOn ? strategy : null,
    selectedOutpoints: selection.outpoints,
  };
  const planner = useSendPlanner({ ...draft, ...choice }, { amountSat, isMax: draft.isMax });
  const { displayedValue: plan, error } = usePlan(
    planner,
    feeChoice.feeRateSatVb ?? MIN_FEE_RATE_SAT_VB,
  );
  // With Autopilot on, the list shows the coins that it picked.
  const shownOutpoints = isAutopilotOn
    ? (plan?.inputs.map((input) => input.outpoint) ?? [])
    : selection.outpoints;

  function chooseCoins(outpoints) {
    setChosenOutpoints(outpoints);
    setIsAutopilotOn(false);
  }

  function acceptChoice() {
    payments.updateDraft(choice);
    closeScreen();
  }

  const header = (
    <View style={styles.header}>
      <GlassCard hasRows>
        <Section hasDividers>
          <ToggleRow
            title="Autopilot"
            subtitle="Pick coins for me"
            icon={WandSparkles}
            isOn={isAutopilotOn}
            onChange={setIsAutopilotOn}
          />
          {isAutopilotOn && <StrategyPicker strategy={strategy} onChange={setStrategy} />}
        </Section>
      </GlassCard>
    </View>
  );
  const footer = (
    <>
      <RunningTotal {...{ plan, error, selection, isAutopilotOn, amountSat }} />
      <GlassButton
        label={
          isAutopilotOn ? 'Use Autopilot' : `Use ${formatCount(shownOutpoints.length, 'coin')}`
        }
        isDisabled={plan === null}
        onPress={acceptChoice}
      />
    </>
  );

  return (
    <Screen title="Coin control" isScrollable={false} footer={footer}>
      <CoinList
        wallet={wallet}
        selectedOutpoints={shownOutpoints}
        header={header}
        onChange={chooseCoins}
        onOpen={(outpoint) =>
          router.navigate({ pathname: '/send/coin', params: { walletId: wallet.id, outpoint } })
        }
      />
    </Screen>
  );
}

function StrategyPicker({ strategy, onChange }) {
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Strategy" style={styles.strategies}>
        {AUTOPILOT_OPTIONS.map(({ value, title }) => (
          <Chip
            key={value}
            role="radio"
            aria-checked={value === strategy}
            label={title}
            isSelected={value === strategy}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
      <Text variant="caption" color="muted" aria-live="polite">
        {AUTOPILOT_OPTIONS.find(({ value }) => value === strategy).description}
      </Text>
    </View>
  );
}

function RunningTotal({ plan, error, selection, isAutopilotOn, amountSat }) {
  const { formatNumber } = useFormat();
  const errorText = useErrorText(error);
  const shortfall = hasErrorCode(error, 'INSUFFICIENT_FUNDS') ? error.details : null;
  const pickedSat = plan ? plan.totalSat + plan.changeSat : (shortfall?.availableSat ?? 0);
  const selectedSat = isAutopilotOn ? pickedSat : selection.totalSat;
  const neededSat = plan?.totalSat ?? shortfall?.requiredSat ?? amountSat;
  return (
    <View aria-live="polite">
      {errorText && (
        <Text variant="caption" color="destructive" role="alert" style={styles.error}>
          {errorText.title}
        </Text>
      )}
      <DetailRow
        label="Selected"
        value={`${formatNumber(selectedSat)} of ${formatNumber(neededSat)} needed`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  picker: { gap: 6, paddingTop: 10, paddingBottom: 14 },
  strategies: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  error: { textAlign: 'right' },
});
