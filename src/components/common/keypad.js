import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const SHORT_WINDOW_HEIGHT = 700;

/** `extraKey` fills the bottom-left corner: `{ label, text | icon, onPress }`. */
export function Keypad({ onDigit, onDelete, extraKey, isDisabled = false }) {
  const keyHeight = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 48 : 66;
  const sharedProps = { height: keyHeight, isDisabled };
  const renderDigit = (digit) => (
    <Key key={digit} label={digit} text={digit} onPress={() => onDigit(digit)} {...sharedProps} />
  );
  return (
    <View>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} style={styles.row}>
          {digits.map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {extraKey ? <Key {...sharedProps} {...extraKey} /> : <View style={styles.key} />}
        {renderDigit('0')}
        <Key label="Delete" icon={Delete} onPress={onDelete} {...sharedProps} />
      </View>
    </View>
  );
}

function Key({ label, text, icon, height, isDisabled, onPress }) {
  const color = isDisabled ? 'muted' : 'foreground';
  return (
    <PressTarget
      aria-label={label}
      isDisabled={isDisabled}
      pressedScale={0.8}
      onPress={onPress}
      style={[styles.key, { height }]}
    >
      {icon ? (
        <Icon icon={icon} size={28} color={color} />
      ) : (
        <Text variant="title" color={color} maxFontSizeMultiplier={1.2}>
          {text}
        </Text>
      )}
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
