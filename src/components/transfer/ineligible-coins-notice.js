import { StyleSheet, View } from 'react-native';

import { useRuntime } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { GlassButton } from '../glass/glass-button.js';
import { useOpenPayment } from '../send/use-open-payment.js';

/** Explains the part of Savings that cannot fund a channel. */
export function IneligibleCoinsNotice({ limits: { legacySat, unconfirmedSat } }) {
  const { formatSats } = useFormat();
  if (legacySat === 0 && unconfirmedSat === 0) return null;
  return (
    <View style={styles.notices}>
      {unconfirmedSat > 0 && (
        <Notice
          title={`${formatSats(unconfirmedSat)} are still confirming`}
          message="You can transfer them after one confirmation."
        />
      )}
      {legacySat > 0 && (
        <Notice
          title={`${formatSats(legacySat)} are on Legacy addresses`}
          message="Those can’t open a channel safely. Send them to a SegWit address of your own first."
        />
      )}
    </View>
  );
}

/** Opens Send with the wallet's own SegWit address, the way to make Legacy coins transferable. */
export function SendToSegwitButton() {
  const { hotWallet } = useRuntime();
  const openPayment = useOpenPayment();
  async function openSend() {
    const { address } = await hotWallet.getReceiveAddress({ addressType: 'p2wpkh' });
    openPayment({ text: address, source: 'paste' });
  }
  return <GlassButton label="Send to your SegWit address" onPress={openSend} />;
}

const styles = StyleSheet.create({
  notices: { alignSelf: 'stretch', gap: 8, paddingTop: 8 },
});
