import { useRouter } from 'expo-router';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Zap from 'lucide-react-native/icons/zap';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useOnchainWallet, useRuntime, useServices } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { Chip } from '../common/chip.js';
import { Heading } from '../common/heading.js';
import { Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { useHardwareWallet } from '../hardware/use-hardware-records.js';
import { ReceivedMark } from './received-mark.js';
import { useAmountCaption } from './request-summary.js';

const LAYER_ICONS = { lightning: Zap, onchain: Bitcoin };

/** `payment` is the activity that paid `request`. */
export function PaymentReceived({ payment, request, onNewRequest }) {
  const router = useRouter();
  const { haptics } = useServices();
  const { formatSats } = useFormat();
  const status = useCurrentStatus(payment);
  const announcement = `Received ${formatSats(payment.amountSat)}`;

  useEffect(() => {
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [haptics, announcement]);

  const footer = (
    <>
      <GlassButton label="Done" onPress={() => router.back()} />
      <GlassButton label="New request" variant="plain" onPress={onNewRequest} />
    </>
  );
  return (
    <Screen leading="none" footer={footer}>
      {status === 'pending' || status === 'confirmed' ? (
        <Receipt payment={payment} request={request} isPending={status === 'pending'} />
      ) : (
        <StatusView
          icon={TriangleAlert}
          color="destructive"
          title="The sender changed this payment"
          message="It was replaced or cancelled before it confirmed. Check Activity for what arrived."
        />
      )}
    </Screen>
  );
}

/** An unconfirmed payment can still confirm, or be replaced, while this screen is open. */
function useCurrentStatus({ id, layer, walletId, status }) {
  const { lightning } = useRuntime();
  const wallet = useOnchainWallet(walletId);
  return useStore(
    layer === 'lightning' ? lightning.store : wallet.store,
    ({ activities }) => activities.find((activity) => activity.id === id)?.status ?? status,
  );
}

function Receipt({ payment, request, isPending }) {
  const { formatSats } = useFormat();
  const caption = useAmountCaption(payment.amountSat, request.note);
  const hardwareWallet = useHardwareWallet(payment.walletId);
  const { amountSat, layer } = payment;
  const destination = layer === 'lightning' ? 'Spending' : (hardwareWallet?.name ?? 'Savings');
  const isShort = request.amountSat !== null && amountSat < request.amountSat;

  return (
    <View style={styles.receipt}>
      <ReceivedMark />
      <Heading title="Payment received" isCentered />
      <AmountDisplay amountSat={amountSat} direction="in" color="incoming" caption={caption} />
      <Chip
        label={isPending ? `Confirming · to ${destination}` : `In ${destination}`}
        icon={isPending ? Clock : LAYER_ICONS[layer]}
        iconColor={layer}
      />
      {isPending && (
        <Text variant="caption" color="muted" isCentered>
          It’s final once it confirms. Until then the sender can take it back.
        </Text>
      )}
      {isShort && (
        <View style={styles.notice}>
          <Notice
            icon={TriangleAlert}
            color="onchain"
            title="Less than you asked for"
            message={`The request was for ${formatSats(request.amountSat)}.`}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18 },
  notice: { alignSelf: 'stretch' },
});
