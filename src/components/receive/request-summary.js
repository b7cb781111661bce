import { useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';

import { useFiat } from '../../providers/fiat.js';
import { AmountDisplay } from '../common/amount-display.js';
import { Chip } from '../common/chip.js';
import { Text } from '../common/text.js';

/** The fiat value and the note. A missing price is not worth a dash beside a note. */
export function useAmountCaption(amountSat, note) {
  const { formatFiat, fiatPerBtc } = useFiat();
  const fiatText = formatFiat(amountSat ?? 0);
  if (!note) return fiatText;
  return fiatPerBtc === null ? note : `${fiatText} · ${note}`;
}

/** The amount and note below the QR code, or the way to add them. */
export function RequestSummary({ request: { amountSat, note } }) {
  const router = useRouter();
  const caption = useAmountCaption(amountSat, note);
  if (amountSat !== null) {
    return <AmountDisplay label="Requesting" amountSat={amountSat} size={34} caption={caption} />;
  }
  return (
    <View style={styles.summary}>
      <Chip
        label={note ? 'Add amount' : 'Add amount or note'}
        icon={Plus}
        onPress={() => router.navigate('/receive/edit')}
      />
      {!!note && (
        <Text variant="label" color="muted" isCentered>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 4 },
});
