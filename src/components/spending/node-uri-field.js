import { useController, useForm } from 'react-hook-form';

import { parseNodeUri } from '../../core/lightning/node-uri.js';
import { getErrorText } from '../../lib/error-text/index.js';
import { useServices } from '../../providers/application.js';
import { Chip } from '../common/chip.js';
import { GlassField } from '../glass/glass-field.js';

/** A form with one NodeUriField. `submit` calls `onSubmit({ nodeId, host, port })` when valid. */
export function useNodeUriForm(onSubmit, initialUri = '') {
  const { control, handleSubmit } = useForm({ defaultValues: { nodeUri: initialUri } });
  return { control, submit: handleSubmit(({ nodeUri }) => onSubmit(parseNodeUri(nodeUri))) };
}

export function NodeUriField({ form, label = 'Node address' }) {
  const { clipboard } = useServices();
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control: form.control, name: 'nodeUri', rules: { validate: validateUri } });
  return (
    <GlassField
      ref={ref}
      label={label}
      placeholder="node id@host:port"
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={form.submit}
      errorText={fieldState.error?.message}
      multiline
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      trailing={
        value === '' && (
          <Chip
            label="Paste"
            isSelected
            onPress={async () => onChange(await clipboard.getText())}
          />
        )
      }
    />
  );
}

function validateUri(text) {
  try {
    parseNodeUri(text);
    return true;
  } catch (error) {
    const { title, message } = getErrorText(error);
    return `${title}. ${message}`;
  }
}
