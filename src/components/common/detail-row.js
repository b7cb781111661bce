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
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      <Text variant="label" color={color} style={styles.value}>
        {value}
      </Text>
      {onPress && <Icon icon={icon} size={17} />}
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 52, paddingVertical: 10 },
  label: { maxWidth: '55%', marginRight: 8 },
  value: { flex: 1, textAlign: 'right' },
});
