import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BrandMark } from '../common/brand-mark.js';
import { Keypad } from '../common/keypad.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { PinDots } from './pin-dots.js';
import { useScreenPrivacy } from './use-screen-privacy.js';

const MIN_WINDOW_HEIGHT_FOR_MARK = 700;

/**
 * A page with a PIN pad. It submits on digit number `length`; a lower `minLength` adds a Continue
 * button. `errorText` is `{ title, message }` and gives way to `message` once typing resumes.
 */
export function PinEntry({
  title,
  message,
  errorText,
  length,
  minLength = length,
  isDisabled = false,
  extraKey,
  action,
  onSubmit,
  leading,
  onLeave,
}) {
  useScreenPrivacy();
  const { control, getValues, setValue } = useForm({ defaultValues: { pin: '' } });
  const digitCount = useWatch({ control, name: 'pin' }).length;
  const showsMark = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_MARK;
  const showsError = Boolean(errorText) && digitCount === 0;

  async function submitPin() {
    await onSubmit(getValues('pin'));
    setValue('pin', '');
  }

  function addDigit(digit) {
    const pin = getValues('pin') + digit;
    if (pin.length > length) return;
    setValue('pin', pin);
    if (pin.length === length) submitPin();
  }

  function deleteDigit() {
    const pin = getValues('pin');
    if (pin.length < length) setValue('pin', pin.slice(0, -1));
  }

  return (
    <Screen
      leading={leading}
      onLeave={onLeave}
      contentStyle={styles.content}
      footer={
        <>
          <Keypad
            onDigit={addDigit}
            onDelete={deleteDigit}
            extraKey={extraKey}
            isDisabled={isDisabled}
          />
          {minLength < length && (
            <GlassButton label="Continue" isDisabled={digitCount < minLength} onPress={submitPin} />
          )}
          {action}
        </>
      }
    >
      {showsMark && <BrandMark size={76} />}
      <Text variant="title" role="heading" isCentered>
        {title}
      </Text>
      <PinDots
        digitCount={digitCount}
        length={length}
        minLength={minLength}
        hasError={showsError}
      />
      <View style={styles.status}>
        {showsError && (
          <Text variant="label" color="destructive" role="alert" aria-live="polite" isCentered>
            {errorText.title}
          </Text>
        )}
        <Text color="muted" isCentered>
          {showsError ? errorText.message : message}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: 20, paddingBottom: 0 },
  // Room for an error, so that the dots stay in place when one appears.
  status: { minHeight: 68, gap: 2, alignSelf: 'stretch' },
});
