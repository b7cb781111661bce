import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import { StyleSheet, View } from 'react-native';

import { AddressText } from '../common/address-text.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { useCopy } from '../common/use-copy.js';
import { GlassCard } from '../glass/glass-card.js';

/** A whole address under `caption`. `children` end the caption's line. */
export function AddressCard({ caption, captionColor = 'muted', address, children }) {
  return (
    <GlassCard style={styles.card}>
      <View style={styles.captionRow}>
        <Text variant="caption" color={captionColor} style={styles.caption}>
          {caption}
        </Text>
        {children}
      </View>
      <AddressText address={address} />
    </GlassCard>
  );
}

/** Copies the bare address when pressed. */
export function CopyableAddressCard({ address, ...props }) {
  const { isCopied, copyText } = useCopy();
  return (
    <PressTarget
      aria-label={`Copy address, ${address.match(/.{1,4}/g).join(' ')}`}
      pressedScale={0.98}
      onPress={() => copyText(address)}
    >
      <AddressCard address={address} {...props}>
        <Icon icon={isCopied ? Check : Copy} size={16} color="muted" />
      </AddressCard>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingVertical: 14 },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  caption: { flex: 1 },
});
