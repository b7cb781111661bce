import Link from 'lucide-react-native/icons/link';
import Repeat from 'lucide-react-native/icons/repeat';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet, View } from 'react-native';

import { findEarlierPayment, getDraftAmountSat } from '../../core/payments/payment-method.js';
import { useRuntime } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { Notice } from '../common/notice.js';
import { Text } from '../common/text.js';
import { GlassCard } from '../glass/glass-card.js';

const SOURCE_NOTICES = {
  shop: { icon: ShoppingBag, title: 'From the Shop', message: 'Check that it matches your order.' },
  link: { icon: Link, title: 'From a link', message: 'Pay only if you expected this request.' },
};

/** Marks a request that the user did not scan or paste. */
export function SourceNotice({ source }) {
  return source in SOURCE_NOTICES ? <Notice accessible {...SOURCE_NOTICES[source]} /> : null;
}

/** An address can be paid any number of times, so a request that is opened twice gets a warning. */
export function RepeatNotice({ draft }) {
  const { formatDateTime } = useFormat();
  const earlierPayment = findEarlierPayment(useRuntime().onchainWallets.listWallets(), {
    address: draft.request.address,
    amountSat: getDraftAmountSat(draft, 'onchain'),
  });
  if (!earlierPayment) return null;
  return (
    <Notice
      accessible
      icon={Repeat}
      color="destructive"
      title="You’ve paid this before"
      message={`Same address, same amount: ${formatDateTime(earlierPayment.createdAt)}.`}
    />
  );
}

/** The destination. The payee wrote `note`, so it stands apart, below what the wallet verified. */
export function RecipientCard({ note, children }) {
  return (
    <GlassCard style={styles.card}>
      <View accessible style={styles.field}>
        <Text variant="caption" color="muted">
          To
        </Text>
        {children}
      </View>
      {!!note && (
        <View accessible style={styles.field}>
          <Text variant="caption" color="muted">
            Note in the request
          </Text>
          <Text>{note}</Text>
        </View>
      )}
    </GlassCard>
  );
}

/** Returns a function that writes an amount as '564 sats · $0.54', or in sats alone with no price. */
export function useFormatWithFiat() {
  const { formatSats } = useFormat();
  const { formatFiat, fiatPerBtc } = useFiat();
  return (amountSat) =>
    fiatPerBtc === null
      ? formatSats(amountSat)
      : `${formatSats(amountSat)} · ${formatFiat(amountSat)}`;
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  field: { gap: 3 },
});
