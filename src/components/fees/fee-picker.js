import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { useErrorText, useFormat } from '../../providers/format.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { GlassField } from '../glass/glass-field.js';
import { GlassView } from '../glass/glass-view.js';

const TILE_GAP = 6;

/** Slow, Normal, Fast and Custom for a `useFeeChoice`. `getFeeSat(rate)` adds each tier's cost. */
export function FeePicker({ feeChoice, getFeeSat }) {
  const { formatFeeRate, formatSats } = useFormat();
  const { tiers, tierId, selectTier, customRate } = feeChoice;
  const [rowWidth, setRowWidth] = useState(0);
  const minWidth = Math.max(0, Math.floor((rowWidth - 3 * TILE_GAP) / 4));

  function describeCost(feeRateSatVb) {
    const feeSat = getFeeSat?.(feeRateSatVb) ?? null;
    return feeSat === null ? [] : [formatSats(feeSat)];
  }

  function describeTier({ duration, feeRateSatVb, isValid }) {
    if (feeRateSatVb === null) return [duration, '— sat/vB'];
    return isValid
      ? [duration, formatFeeRate(feeRateSatVb), ...describeCost(feeRateSatVb)]
      : ['Too low', formatFeeRate(feeRateSatVb)];
  }

  const tiles = [
    ...tiers.map((tier) => (
      <FeeTile
        key={tier.id}
        minWidth={minWidth}
        title={tier.title}
        lines={describeTier(tier)}
        isSelected={tier.id === tierId}
        isDisabled={!tier.isValid}
        onPress={() => selectTier(tier.id)}
      />
    )),
    <FeeTile
      key="custom"
      minWidth={minWidth}
      title="Custom"
      lines={['You pick', '… sat/vB', ...describeCost(customRate.feeRateSatVb)]}
      isSelected={tierId === 'custom'}
      onPress={() => selectTier('custom')}
    />,
  ];

  // The tiles wrap in pairs when large text or a large fee does not fit four in a row.
  return (
    <View style={styles.picker}>
      <View
        role="radiogroup"
        aria-label="Network fee"
        onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
        style={styles.tiles}
      >
        <View style={styles.pair}>{tiles.slice(0, 2)}</View>
        <View style={styles.pair}>{tiles.slice(2)}</View>
      </View>
      {tierId === 'custom' && <CustomRateField feeChoice={feeChoice} />}
    </View>
  );
}

function FeeTile({ title, lines, minWidth, isSelected, isDisabled = false, onPress }) {
  const titleColor = isDisabled ? 'muted' : 'foreground';
  return (
    <PressTarget
      role="radio"
      aria-label={[title, ...lines].join(', ')}
      aria-checked={isSelected}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.target}
    >
      <GlassView tint={getTileTint({ isSelected, isDisabled })} style={[styles.tile, { minWidth }]}>
        <Text variant="row" color={isSelected ? 'background' : titleColor} style={styles.title}>
          {title}
        </Text>
        {lines.map((line) => (
          <Text
            key={line}
            variant="caption"
            color={isSelected ? 'background' : 'muted'}
            isCentered
            style={styles.line}
          >
            {line}
          </Text>
        ))}
      </GlassView>
    </PressTarget>
  );
}

function getTileTint({ isSelected, isDisabled }) {
  if (isSelected) return 'foreground';
  return isDisabled ? 'fill' : undefined;
}

function CustomRateField({ feeChoice: { control, customRate, minimumSatVb, tiers, selectTier } }) {
  const { formatNumber, formatFeeRate } = useFormat();
  const { value, onChange, onBlur } = useController({ control, name: 'customRate' }).field;
  const errorText = useErrorText(customRate.error);
  const slowRateSatVb = tiers[0].feeRateSatVb;

  // Custom can be standing in for a missing estimate, which must not replace a typed rate later.
  function changeText(text) {
    selectTier('custom');
    onChange(text);
  }

  function getHint() {
    const range = `From ${formatNumber(minimumSatVb)} to ${formatFeeRate(MAX_FEE_RATE_SAT_VB)}.`;
    if (slowRateSatVb === null) return `Your server has no fee estimate right now. ${range}`;
    const isBelowSlow = customRate.feeRateSatVb !== null && customRate.feeRateSatVb < slowRateSatVb;
    return isBelowSlow ? 'This is below Slow, so it may take hours or days to confirm.' : range;
  }

  return (
    <GlassField
      label="Custom fee rate"
      showsLabel={false}
      placeholder="Fee rate"
      inputMode="decimal"
      value={value}
      autoFocus={value === '' && slowRateSatVb !== null}
      onChangeText={changeText}
      onBlur={onBlur}
      hint={getHint()}
      errorText={errorText?.message}
      trailing={
        <Text variant="label" color="muted">
          sat/vB
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({
  picker: { gap: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  pair: { flexGrow: 1, flexDirection: 'row', maxWidth: '100%', gap: TILE_GAP },
  target: { flexGrow: 1, flexShrink: 1 },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    paddingVertical: 11,
    borderRadius: 20,
  },
  title: { fontSize: 15 },
  line: { fontSize: 12, lineHeight: 17, letterSpacing: -0.2 },
});
