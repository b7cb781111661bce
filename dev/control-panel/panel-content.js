import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import CircleX from 'lucide-react-native/icons/circle-x';
import Link from 'lucide-react-native/icons/link';
import Pickaxe from 'lucide-react-native/icons/pickaxe';
import QrCode from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/common/chip.js';
import { ProgressBar } from '../../src/components/common/progress-bar.js';
import { Text } from '../../src/components/common/text.js';
import { ToggleRow } from '../../src/components/common/toggle-row.js';
import { GlassButton } from '../../src/components/glass/glass-button.js';
import { GlassField } from '../../src/components/glass/glass-field.js';
import { createThemedStyles } from '../../src/providers/theme.js';
import { useAction } from '../../src/providers/use-action.js';
import { TEST_PIN } from '../fixtures/credentials.js';
import { LedgerControls, LedgerPrompt } from './ledger-controls.js';
import { areFeesHigh, createPanelActions } from './panel-actions.js';
import { ChipRow, PanelSection } from './panel-section.js';
import { useRegtestStatus } from './use-regtest-status.js';

const WELCOME_RESULT = {
  message: `These coins have no value. The demo wallet’s PIN is ${TEST_PIN}.`,
};

function describeStatus(status, chainId) {
  if (!status) return 'The regtest server is not answering';
  if (status.chainId !== chainId) return 'The server has a new chain. Reload the app.';
  return `Block ${status.tip.height} · ${status.mempoolCount} unconfirmed`;
}

/** The controls. `trailing` ends the title row. */
export function PanelContent({ application, regtest, trailing }) {
  const styles = useStyles();
  const actions = useMemo(
    () => createPanelActions({ application, regtest }),
    [application, regtest],
  );
  const { status, reloadStatus } = useRegtestStatus(regtest);
  const hasWallet = useStore(application.store, (state) => state.runtime !== null);
  const [amountText, setAmountText] = useState('100000');
  const [requestText, setRequestText] = useState('');
  const [demoProgress, setDemoProgress] = useState(0);
  const [result, setResult] = useState(WELCOME_RESULT);
  const { hardwareSigner } = application.services;

  const action = useAction(async (runAction) => {
    setResult({ message: 'Working…' });
    setResult(await runAction());
    await reloadStatus();
  });
  const demo = useAction(async () => setResult(await actions.loadDemoWallet(setDemoProgress)));
  const error = action.error ?? demo.error;
  const isBusy = action.isPending || demo.isPending;

  function renderChip(label, icon, runAction, { needsWallet = false } = {}) {
    const isDisabled = isBusy || (needsWallet && !hasWallet);
    const color = isDisabled ? 'muted' : 'foreground';
    const handlePress = () => {
      demo.clearError();
      action.run(runAction);
    };
    return (
      <Chip label={label} icon={icon} color={color} isDisabled={isDisabled} onPress={handlePress} />
    );
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="header" role="heading">
            Regtest
          </Text>
          <Text variant="caption" color="muted">
            {describeStatus(status, regtest.chainId)}
          </Text>
        </View>
        {trailing}
      </View>
      <LedgerPrompt signer={hardwareSigner} />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {(!hasWallet || demo.isPending) && (
          <GlassButton
            label="Load demo wallet"
            icon={Sparkles}
            isBusy={demo.isPending}
            onPress={demo.run}
          />
        )}
        {demo.isPending && <ProgressBar label="Demo history" fraction={demoProgress} />}
        <GlassField
          label="Amount in sats"
          inputMode="numeric"
          value={amountText}
          onChangeText={setAmountText}
        />
        <PanelSection title="On-chain">
          <ChipRow>
            {renderChip('Fund wallet', ArrowDownLeft, () => actions.fundWallet(amountText), {
              needsWallet: true,
            })}
            {renderChip('Give me an address', QrCode, actions.createAddress)}
            {renderChip('Mine a block', Pickaxe, () => actions.mineBlocks(1))}
            {renderChip('Mine 6', null, () => actions.mineBlocks(6))}
            {renderChip('Mine 144', null, () => actions.mineBlocks(144))}
          </ChipRow>
        </PanelSection>
        <PanelSection title="Lightning">
          <ChipRow>
            {renderChip('Give me an invoice', Zap, () => actions.createInvoice(amountText))}
            {renderChip(
              'Open a channel to me',
              Link,
              () => actions.openInboundChannel(amountText),
              { needsWallet: true },
            )}
            {renderChip('Fail the next payment', CircleX, actions.failNextPayment)}
          </ChipRow>
          <GlassField
            label="Invoice or address to pay"
            placeholder="Blank pays what you copied"
            autoCapitalize="none"
            autoCorrect={false}
            value={requestText}
            onChangeText={setRequestText}
          />
          <ChipRow>
            {renderChip('Pay this', ArrowDownLeft, () =>
              actions.payRequest(requestText, amountText),
            )}
          </ChipRow>
        </PanelSection>
        <PanelSection title="Network">
          <ToggleRow
            title="Go offline"
            isOn={status?.isOffline ?? false}
            onChange={(isOn) => action.run(() => actions.setOffline(isOn))}
          />
          <ToggleRow
            title="High fees"
            isOn={status !== null && areFeesHigh(status.feeRates)}
            onChange={(isOn) => action.run(() => actions.setHighFees(isOn))}
          />
        </PanelSection>
        <LedgerControls signer={hardwareSigner} />
      </ScrollView>
      <View role="status" aria-live="polite" style={styles.result}>
        <Text variant="caption" color={error ? 'destructive' : 'foreground'}>
          {error ? error.message : result.message}
        </Text>
        {!error && !!result.text && (
          <Text variant="caption" color="muted" numberOfLines={1} selectable>
            {result.text}
          </Text>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', padding: 20, paddingBottom: 12 },
  titles: { flex: 1 },
  content: { gap: 14, paddingHorizontal: 20, paddingBottom: 20 },
  result: {
    minHeight: 64,
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
