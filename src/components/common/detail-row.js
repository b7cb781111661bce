import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { abbreviateId } from '../../lib/format.js';
import { Icon } from './icon.js';
import { PressTarget } from './press-target.js';
import { Text } from './text.js';
import { useCopy } from './use-copy.js';

/** A label with its value, read as one item. */
export function DetailRow({ label, value, color, icon = ChevronRight, onPress, ...props }) {
  const Container = onPress ? PressTarget : View;
  const pressProps = onPress && { onPress, pressedScale: 0.98 };
  return (
    <Container
      accessible
      aria-label={`${label}, ${value}`}
      style={styles.row}
      {...pressProps}
      {...props}
    >
      <Text variant="label" color="muted">
        {label}
      </Text>
      <View style={styles.value}>
        <Text variant="label" color={color} style={styles.valueText}>
          {value}
        </Text>
        {onPress && <Icon icon={icon} size={17} />}
      </View>
    </Container>
  );
}

/** Shows an id abbreviated and copies it whole. */
export function CopyRow({ label, text }) {
  const { isCopied, copyText } = useCopy();
  return (
    <DetailRow
      label={label}
      value={isCopied ? 'Copied' : abbreviateId(text)}
      icon={isCopied ? Check : Copy}
      aria-label={`Copy ${label}`}
      onPress={() => copyText(text)}
    />
  );
}

const styles = StyleSheet.create({
  // The value moves below the label when one line cannot hold both.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    columnGap: 14,
    minHeight: 52,
    paddingVertical: 10,
  },
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
  valueText: { flexShrink: 1, textAlign: 'right' },
});
