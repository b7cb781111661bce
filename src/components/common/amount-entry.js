import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertFiatToSat, parseDecimal } from '../../core/amounts.js';
import { MAX_AMOUNT_SAT } from '../../core/constants.js';
import { appendFiatKey, getFiatText } from '../../lib/fiat-entry.js';
import { MIN_TARGET_SIZE } from '../../lib/metrics.js';
import { useFiat } from '../../providers/fiat.js';
import { useFormat } from '../../providers/format.js';
import { LargeAmount } from './amount-display.js';
import { Icon } from './icon.js';
import { Keypad } from './keypad.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';
import { useAnnouncement } from './use-announcement.js';

/** A large amount and its keypad, typed in sats or fiat. `children` sit between the two. */
export function AmountEntry({ amountSat, onChange, children }) {
  const { formatNumber, formatSats, decimalSeparator } = useFormat();
  const { fiatCode, fiatPerBtc, formatFiat } = useFiat();
  const [typedFiat, setTypedFiat] = useState(null);

  // An amount set from outside, such as Max, no longer matches the typed text and shows in sats.
  const isFiat = fiatPerBtc !== null && typedFiat?.amountSat === amountSat;

  function changeSatText(text) {
    setTypedFiat(null);
    if (Number(text) <= MAX_AMOUNT_SAT) onChange(Number(text));
  }

  function changeFiatText(text) {
    const convertedSat = convertFiatToSat(parseDecimal(text, 2), fiatPerBtc);
    if (convertedSat > MAX_AMOUNT_SAT) return;
    setTypedFiat({ text, amountSat: convertedSat });
    onChange(convertedSat);
  }

  function appendKey(key) {
    if (isFiat) changeFiatText(appendFiatKey(typedFiat.text, key));
    else changeSatText(`${amountSat}${key}`);
  }

  function deleteKey() {
    if (isFiat) changeFiatText(typedFiat.text.slice(0, -1) || '0');
    else changeSatText(String(amountSat).slice(0, -1));
  }

  function switchUnit() {
    setTypedFiat(isFiat ? null : { text: getFiatText(amountSat, fiatPerBtc), amountSat });
  }

  function formatTypedFiat() {
    const [wholeDigits, ...fractionDigits] = typedFiat.text.split('.');
    return [formatNumber(Number(wholeDigits)), ...fractionDigits].join(decimalSeparator);
  }

  const amountText = isFiat ? formatTypedFiat() : formatNumber(amountSat);
  const unit = isFiat ? fiatCode : 'sats';
  useAnnouncement(`${amountText} ${unit}`);

  const convertedText = isFiat ? formatSats(amountSat) : formatFiat(amountSat);
  const extraKey = isFiat
    ? { label: 'Decimal separator', text: decimalSeparator, onPress: () => appendKey('.') }
    : { label: '000', text: '000', onPress: () => appendKey('000') };

  return (
    <View style={styles.entry}>
      <View aria-live="polite" style={styles.amount}>
        <LargeAmount
          label="Amount"
          text={amountText}
          unit={unit}
          color={amountSat === 0 ? 'muted' : 'foreground'}
          size={60}
        />
        <PressTarget
          aria-label={`${convertedText}, enter in ${isFiat ? 'sats' : fiatCode}`}
          isDisabled={fiatPerBtc === null}
          onPress={switchUnit}
          style={styles.unitSwitch}
        >
          <Text variant="label" color="muted">
            {convertedText}
          </Text>
          {fiatPerBtc !== null && <Icon icon={ArrowUpDown} size={16} color="muted" />}
        </PressTarget>
        {children}
      </View>
      <Keypad onDigit={appendKey} onDelete={deleteKey} extraKey={extraKey} />
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexGrow: 1 },
  amount: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  unitSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    minHeight: MIN_TARGET_SIZE,
    marginTop: -8,
    paddingHorizontal: 16,
  },
});
