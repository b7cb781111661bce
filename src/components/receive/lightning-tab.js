import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatDuration } from '../../lib/format.js';
import { useRuntime, useSettings } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { useNow } from '../../providers/use-now.js';
import { Chip } from '../common/chip.js';
import { QrCode } from '../common/qr-code.js';
import { ErrorState, StatusView } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { useCopy } from '../common/use-copy.js';
import { GlassButton } from '../glass/glass-button.js';
import { LightningNotice } from './lightning-notice.js';
import { OnchainTab } from './onchain-tab.js';
import { RequestSummary } from './request-summary.js';

const COUNTDOWN_INTERVAL_MS = 1000;

/** The unified request, or the reason why there is none. */
export function LightningTab({ lightning, ...tabProps }) {
  const { availability, invoice, isExpired, error } = lightning;
  if (availability === 'starting') {
    return (
      <StatusView
        isBusy
        title="Getting ready"
        message="Lightning is starting. You can already receive on-chain."
      />
    );
  }
  if (availability !== 'available') {
    return (
      <>
        {availability !== 'offline' && <LightningNotice availability={availability} />}
        <OnchainTab {...tabProps} />
      </>
    );
  }
  if (error) return <ErrorState error={error} />;
  if (isExpired) {
    return (
      <StatusView
        icon={TimerOff}
        color="lightning"
        title="Request expired"
        message="It can no longer be paid over Lightning. Renew it to get a new code."
      />
    );
  }
  return (
    <>
      <QrCode value={tabProps.qrPayload} label="Lightning and on-chain request QR code" />
      <RequestSummary request={tabProps.request} />
      {invoice && <InvoiceDetails invoice={invoice} />}
    </>
  );
}

function InvoiceDetails({ invoice }) {
  const { formatNumber } = useFormat();
  const { isCopied, copyText } = useCopy();
  const { store } = useRuntime().lightning;
  const inboundCapacitySat = useStore(store, (state) => state.inboundCapacitySat);
  const isPeerConnected = useStore(store, ({ channels }) =>
    channels.some((channel) => channel.state === 'open' && channel.isPeerConnected),
  );
  const remainingMs = Math.max(0, invoice.expiresAtMs - useNow(COUNTDOWN_INTERVAL_MS));
  // Only Android can keep the node online for as long as the app is in the background.
  const staysOnline = useSettings(({ wakeToPay }) => wakeToPay) && Platform.OS === 'android';
  const expiryText = `Expires in ${formatDuration(remainingMs)}`;

  return (
    <View style={styles.details}>
      <Chip
        icon={isPeerConnected ? Zap : ZapOff}
        iconColor="lightning"
        label={
          isPeerConnected
            ? `You can receive up to ${formatNumber(inboundCapacitySat)} instantly`
            : 'Reconnecting · only on-chain works for now'
        }
      />
      <Text variant="caption" color="muted" isCentered>
        {staysOnline ? expiryText : `Keep the app open until it’s paid · ${expiryText}`}
      </Text>
      <GlassButton
        label={isCopied ? 'Invoice copied' : 'Copy invoice only'}
        icon={isCopied ? Check : Copy}
        variant="plain"
        onPress={() => copyText(invoice.encoded)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'center', gap: 8, marginTop: -4 },
});
