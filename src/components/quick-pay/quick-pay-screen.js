import Zap from 'lucide-react-native/icons/zap';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { parseSatAmount } from '../../core/amounts.js';
import { useRuntime } from '../../providers/application.js';
import { useFiat } from '../../providers/fiat.js';
import { useErrorText, useFormat } from '../../providers/format.js';
import { useAction } from '../../providers/use-action.js';
import { Chip } from '../common/chip.js';
import { ErrorNotice } from '../common/notice.js';
import { ProgressBar } from '../common/progress-bar.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { GlassField } from '../glass/glass-field.js';
import { useRequirePin } from '../security/use-require-pin.js';
import { useQuickPayUsage } from './use-quick-pay-usage.js';

const SUGGESTED_LIMITS_SAT = [1000, 5000, 20_000, 100_000];

export function QuickPayScreen() {
  const { quickPay } = useRuntime();
  const { formatNumber } = useFormat();
  const { formatFiat } = useFiat();
  const requirePin = useRequirePin();
  const usage = useQuickPayUsage();
  const { control } = useForm({ defaultValues: { limit: String(usage.limitSat) } });
  const { value: limitText, onChange } = useController({ control, name: 'limit' }).field;
  const { limitSat, error: limitError } = readLimit(limitText);
  const limitErrorText = useErrorText(limitError);

  const save = useAction(async (changes, title) => {
    const isPinRequired = quickPay.isPinRequiredToChange(changes);
    if (isPinRequired && !(await requirePin({ title }))) return;
    await quickPay.updateSettings(changes, { isPinVerified: isPinRequired });
  });

  const saveButton = (
    <GlassButton
      label="Save limit"
      isDisabled={limitSat === null}
      isBusy={save.isPending}
      onPress={() => save.run({ quickPayDailyLimitSat: limitSat }, 'Raise the daily limit')}
    />
  );

  return (
    <Screen title="Quick pay" footer={limitSat !== usage.limitSat && saveButton}>
      <GlassCard hasRows>
        <ToggleRow
          title="Quick pay"
          subtitle="Small payments, no PIN"
          icon={Zap}
          isOn={usage.isEnabled}
          onChange={(isOn) => save.run({ quickPayEnabled: isOn }, 'Turn on quick pay')}
        />
      </GlassCard>
      <ErrorNotice error={save.error} />
      {usage.isEnabled && <UsageCard {...usage} />}
      <View>
        <GlassField
          label="Daily limit"
          inputMode="numeric"
          value={limitText}
          onChangeText={onChange}
          errorText={limitErrorText?.message}
          trailing={
            <Text variant="label" color="muted">
              {limitSat === null ? 'sats' : `sats · ${formatFiat(limitSat)}`}
            </Text>
          }
        />
        <View style={styles.suggestions}>
          {SUGGESTED_LIMITS_SAT.map((suggestedSat) => (
            <Chip
              key={suggestedSat}
              label={formatNumber(suggestedSat)}
              aria-label={`Set the limit to ${formatNumber(suggestedSat)} sats`}
              isSelected={suggestedSat === limitSat}
              onPress={() => onChange(String(suggestedSat))}
            />
          ))}
        </View>
      </View>
      <Text color="muted">
        Lightning payments within the limit skip the PIN, never the review. On-chain payments and
        Shop orders always ask for it. Anyone who holds your phone with Holdfast unlocked can use
        quick pay.
      </Text>
    </Screen>
  );
}

function readLimit(text) {
  try {
    return { limitSat: parseSatAmount(text), error: null };
  } catch (error) {
    return { limitSat: null, error };
  }
}

function UsageCard({ spentSat, limitSat, remainingSat }) {
  const { formatSats } = useFormat();
  return (
    <GlassCard style={styles.usage}>
      <View accessible>
        <Text variant="caption" color="muted">
          Left today
        </Text>
        <Text variant="title">{formatSats(remainingSat)}</Text>
      </View>
      <ProgressBar
        label="Share of the daily limit that is left"
        fraction={remainingSat / Math.max(limitSat, 1)}
        color="lightning"
      />
      <Text variant="caption" color="muted">
        {`${formatSats(spentSat)} spent · resets at midnight`}
      </Text>
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingTop: 6 },
  usage: { gap: 10 },
});
