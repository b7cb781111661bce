import { useLocalSearchParams, useRouter } from 'expo-router';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useMemo, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useRuntime, useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { Chip } from '../common/chip.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice } from '../common/notice.js';
import { useAnnouncement } from '../common/use-announcement.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassField } from '../glass/glass-field.js';
import { OfflineNotice } from './offline-notice.js';
import { describeRequestType, LAYER_ICONS } from './request-description.js';
import { useDraft } from './send-flow-context.js';
import { StepScreen } from './step-screen.js';
import { useSubmitRequest } from './use-submit-request.js';

/** The first step: type, paste or scan whom to pay. */
export function RecipientScreen() {
  const router = useRouter();
  const parameters = useLocalSearchParams();
  const { clipboard } = useServices();
  const { payments } = useRuntime();
  const submitRequest = useSubmitRequest();
  const [error, setError] = useState(useDraft()?.requestError ?? null);
  const { control } = useForm({ defaultValues: { text: '' } });
  const { value: text, onChange } = useController({ control, name: 'text' }).field;
  const { request } = useMemo(() => payments.readRequest(text), [payments, text]);

  function changeText(newText) {
    setError(null);
    onChange(newText);
  }

  /** Returns whether `requestText` was valid. */
  function submitText(requestText) {
    const { requestError } = payments.readRequest(requestText);
    setError(requestError);
    if (!requestError) router.navigate(submitRequest({ text: requestText, source: 'paste' }));
    return !requestError;
  }

  // The clipboard can hold anything, so only a valid request is put on the screen.
  const paste = useAction(async () => {
    const clipboardText = await clipboard.getText();
    if (submitText(clipboardText)) onChange(clipboardText.trim());
  });

  return (
    <StepScreen
      title="Send"
      footer={
        <GlassButton label="Continue" isDisabled={!text.trim()} onPress={() => submitText(text)} />
      }
    >
      <Heading title="Who are you paying?" />
      <GlassField
        label="Recipient"
        showsLabel={false}
        placeholder="Address, invoice or Lightning address"
        multiline
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="next"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={() => submitText(text)}
      />
      {request && !error && <RequestTypeChip request={request} />}
      <ErrorNotice error={error ?? paste.error} />
      <View style={styles.actions}>
        <GlassButton
          label="Paste"
          icon={ClipboardPaste}
          variant="secondary"
          onPress={() => paste.run()}
          style={styles.action}
        />
        <GlassButton
          label="Scan"
          icon={ScanLine}
          variant="secondary"
          onPress={() => router.navigate({ pathname: '/send/scan', params: parameters })}
          style={styles.action}
        />
      </View>
      <OfflineNotice />
    </StepScreen>
  );
}

function RequestTypeChip({ request }) {
  const { layer, title } = describeRequestType(request);
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={styles.type}>
      <Chip label={title} icon={LAYER_ICONS[layer]} iconColor={layer} />
    </View>
  );
}

const styles = StyleSheet.create({
  type: { alignItems: 'flex-start' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  action: { flexGrow: 1, flexBasis: 130 },
});
