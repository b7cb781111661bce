import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { parseNodeUri } from '../../core/lightning/node-uri.js';
import { getErrorText } from '../../lib/error-text/index.js';
import { useServices } from '../../providers/application.js';
import { Chip } from '../common/chip.js';
import { GlassField } from '../glass/glass-field.js';
import { NodeUriScanner } from './node-uri-scanner.js';

/** A form with one NodeUriField. `submit` calls `onSubmit({ nodeId, host, port })` when valid. */
export function useNodeUriForm(onSubmit, initialUri = '') {
  const { control, handleSubmit } = useForm({ defaultValues: { nodeUri: initialUri } });
  return { control, submit: handleSubmit(({ nodeUri }) => onSubmit(parseNodeUri(nodeUri))) };
}

export function NodeUriField({ form, label = 'Node address' }) {
  const { clipboard } = useServices();
  const [isScanning, setIsScanning] = useState(false);
  const {
    field: { value, onChange, onBlur, ref },
    fieldState,
  } = useController({ control: form.control, name: 'nodeUri', rules: { validate: validateUri } });

  function fillField(text) {
    setIsScanning(false);
    onChange(text);
  }

  return (
    <View style={styles.field}>
      {isScanning ? (
        <NodeUriScanner onScan={fillField} />
      ) : (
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
        />
      )}
      <View style={styles.actions}>
        <Chip
          label="Paste"
          icon={ClipboardPaste}
          onPress={async () => fillField(await clipboard.getText())}
        />
        <Chip
          label="Scan"
          icon={ScanLine}
          isSelected={isScanning}
          aria-expanded={isScanning}
          onPress={() => setIsScanning(!isScanning)}
        />
      </View>
    </View>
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
