import { useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_LENGTH } from '../../core/labels.js';
import { AmountEntry } from '../common/amount-entry.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassField } from '../glass/glass-field.js';
import { useRequestState } from './receive-layout.js';

export function EditRequestScreen() {
  const router = useRouter();
  const navigation = useNavigation();
  const [request, setRequest] = useRequestState();
  const { control, getValues } = useForm({
    defaultValues: { amountSat: request.amountSat ?? 0, note: request.note },
  });

  // Every way of leaving keeps what was typed, and no invoice is created per keystroke.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const { amountSat, note } = getValues();
        setRequest({ amountSat: amountSat || null, note: note.trim() });
      }),
    [navigation, getValues, setRequest],
  );

  const noteField = (
    <Controller
      control={control}
      name="note"
      render={({ field }) => (
        <GlassField
          label="Note"
          showsLabel={false}
          placeholder="Add a note"
          hint="The sender sees this note."
          value={field.value}
          onChangeText={field.onChange}
          maxLength={MAX_NOTE_LENGTH}
          returnKeyType="done"
          style={styles.note}
        />
      )}
    />
  );
  return (
    <Screen
      title="Amount and note"
      footer={<GlassButton label="Show request" onPress={() => router.back()} />}
    >
      <Controller
        control={control}
        name="amountSat"
        render={({ field }) => (
          <AmountEntry amountSat={field.value} onChange={field.onChange}>
            {noteField}
          </AmountEntry>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'stretch', marginBottom: 4 },
});
