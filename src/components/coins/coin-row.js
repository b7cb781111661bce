import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, ROW_HEIGHT } from '../../lib/metrics.js';
import { useFormat } from '../../providers/format.js';
import { Chip } from '../common/chip.js';
import { CheckMark } from '../common/choice-row.js';
import { Icon, IconBadge } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';

export function isSelectable(utxo) {
  return !utxo.frozen && !utxo.isLocked;
}

export function describeCoinStatus({ frozen, isLocked, confirmations }, { formatCount }) {
  if (frozen) return 'Frozen';
  if (isLocked) return 'Not spendable yet';
  return confirmations === 0 ? 'Unconfirmed' : formatCount(confirmations, 'confirmation');
}

/** A coin with its checkbox, and the button that opens its tags and its freeze switch. */
export function CoinRow({ utxo, isSelected, onToggle, onOpen }) {
  const formatter = useFormat();
  const amount = formatter.formatSats(utxo.valueSat);
  const status = describeCoinStatus(utxo, formatter);
  const tags = utxo.tags.length === 0 && utxo.isChange ? ['Change'] : utxo.tags;
  const color = isSelectable(utxo) ? 'foreground' : 'muted';

  return (
    <View style={styles.row}>
      <PressTarget
        role="checkbox"
        aria-label={[amount, status, ...tags].join(', ')}
        aria-checked={isSelected}
        isDisabled={!isSelectable(utxo)}
        pressedScale={0.98}
        onPress={() => onToggle(utxo.outpoint)}
        style={styles.checkbox}
      >
        {isSelectable(utxo) ? (
          <CheckMark isChecked={isSelected} />
        ) : (
          <IconBadge icon={utxo.frozen ? Snowflake : Lock} color="muted" size={28} />
        )}
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="row" color={color}>
              {formatter.formatNumber(utxo.valueSat)}
            </Text>
            <Text variant="caption" color="muted">
              {status}
            </Text>
          </View>
          {tags.length > 0 && (
            <Chip
              label={tags.length > 1 ? `${tags[0]} +${tags.length - 1}` : tags[0]}
              color={color}
            />
          )}
        </View>
      </PressTarget>
      <PressTarget
        aria-label={`Tag or freeze ${amount}`}
        onPress={() => onOpen(utxo.outpoint)}
        style={styles.more}
      >
        <Icon icon={Ellipsis} size={20} color="muted" />
      </PressTarget>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: ROW_HEIGHT,
    paddingVertical: 8,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  texts: { maxWidth: '100%', gap: 1 },
  more: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
