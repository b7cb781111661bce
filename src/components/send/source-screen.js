import { useRouter } from 'expo-router';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import KeyRound from 'lucide-react-native/icons/key-round';
import Zap from 'lucide-react-native/icons/zap';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { hasLightningDestination } from '../../core/payments/payment-method.js';
import { useOnchainWallet, useRuntime, useSettings } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { ChoiceRow } from '../common/choice-row.js';
import { IconBadge } from '../common/icon.js';
import { Section } from '../common/section.js';
import { useHardwareWallets } from '../hardware/use-hardware-records.js';
import { useDraft } from './send-flow-context.js';
import { StepScreen } from './step-screen.js';
import { useCloseRoute } from './use-close-route.js';
import { usePaymentMethod } from './use-payment-method.js';

const SAVINGS = { id: HOT_WALLET_ID, name: 'Savings' };
const BLOCKER_TEXT = {
  expired: 'The invoice has expired',
  unavailable: 'Not available right now',
  balance: 'Not enough for this payment',
};

/** The `name` of what pays `draft`, and `openChoice` when something else could pay it. */
export function useSourceChoice({ request, walletId }, layer) {
  const router = useRouter();
  const hardwareWallets = useHardwareWallets();
  const wallet = hardwareWallets.find(({ id }) => id === walletId) ?? SAVINGS;
  const hasChoice =
    request.address !== null && (hardwareWallets.length > 0 || hasLightningDestination(request));
  return {
    name: layer === 'lightning' ? 'Spending' : wallet.name,
    openChoice: hasChoice ? () => router.navigate('/send/source') : undefined,
  };
}

/** Chooses between Spending, Savings and the hardware wallets. */
export function SourceScreen() {
  const draft = useDraft();
  const { payments, lightning } = useRuntime();
  const { formatSats } = useFormat();
  const closeScreen = useCloseRoute();
  const { layer, lightningBlocker } = usePaymentMethod(draft);
  const canSendSat = useStore(lightning.store, (state) => state.canSendSat);
  const autopilotStrategy = useSettings((settings) => settings.autopilotStrategy);
  const wallets = [SAVINGS, ...useHardwareWallets()];

  function chooseSource(preferredLayer, walletId) {
    payments.updateDraft({
      preferredLayer,
      walletId,
      ...(preferredLayer === 'lightning' && { isMax: false }),
      ...(walletId !== draft.walletId && { autopilotStrategy, selectedOutpoints: [] }),
    });
    closeScreen();
  }

  return (
    <StepScreen title="Pay from">
      <View role="radiogroup" aria-label="Pay from">
        <Section hasDividers>
          {hasLightningDestination(draft.request) && (
            <ChoiceRow
              title="Spending"
              subtitle={BLOCKER_TEXT[lightningBlocker] ?? `${formatSats(canSendSat)} · instant`}
              leading={<IconBadge icon={Zap} color="lightning" />}
              isSelected={layer === 'lightning'}
              isDisabled={lightningBlocker !== null}
              onPress={() => chooseSource('lightning', HOT_WALLET_ID)}
            />
          )}
          {wallets.map((record) => (
            <WalletRow
              key={record.id}
              record={record}
              isSelected={layer === 'onchain' && record.id === draft.walletId}
              onPress={() => chooseSource('onchain', record.id)}
            />
          ))}
        </Section>
      </View>
    </StepScreen>
  );
}

function WalletRow({ record, ...props }) {
  const { formatSats } = useFormat();
  const spendableSat = useStore(useOnchainWallet(record.id).store, (state) => state.spendableSat);
  const isHot = record.id === HOT_WALLET_ID;
  return (
    <ChoiceRow
      title={record.name}
      subtitle={`${formatSats(spendableSat)} · ${isHot ? 'on-chain' : 'approve on device'}`}
      leading={
        <IconBadge icon={isHot ? Bitcoin : KeyRound} color={isHot ? 'onchain' : undefined} />
      }
      {...props}
    />
  );
}
