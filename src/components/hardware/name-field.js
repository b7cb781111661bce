import { useController } from 'react-hook-form';

import { MAX_NAME_LENGTH, parseName } from '../../core/hardware/pairing-records.js';
import { getErrorText } from '../../lib/error-text/index.js';
import { GlassField } from '../glass/glass-field.js';

function validateName(text) {
  try {
    parseName(text);
    return true;
  } catch (error) {
    return getErrorText(error).message;
  }
}

/** The `name` field of a form, for a wallet or a device. */
export function NameField({ control, ...props }) {
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control, name: 'name', rules: { validate: validateName } });
  return (
    <GlassField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorText={fieldState.error?.message}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      selectTextOnFocus
      {...props}
    />
  );
}
