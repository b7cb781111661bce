import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { parseServerUrl } from '../../core/chain/server-url.js';
import { getErrorText } from '../../lib/error-text/index.js';
import { useServices, useSettings } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassField } from '../glass/glass-field.js';
import { CertificateApproval } from './certificate-approval.js';
import { ServerFacts } from './server-facts.js';
import { TestResult } from './test-result.js';
import { useServerChange } from './use-server-change.js';

/**
 * A screen that tests a server and saves it once `authorizeChange` resolves with true. It needs no
 * wallet. `renderStatus({ isIdle, testSavedServer })` draws above the field, and a new server must
 * not lag behind `knownTip`.
 */
export function ServerForm({ authorizeChange, onSaved, renderStatus, knownTip }) {
  const { defaultServerUrl } = useServices();
  const formatter = useFormat();
  const savedUrl = useSettings((settings) => settings.serverUrl);
  const change = useServerChange({ authorizeChange, onSaved, knownTip });
  const { step } = change;

  const { control, handleSubmit, reset } = useForm({ defaultValues: { address: savedUrl } });
  const {
    field: { ref: inputRef, ...field },
    fieldState,
  } = useController({
    control,
    name: 'address',
    rules: { validate: (text) => validateAddress(text, formatter) },
  });

  function testAddress(serverUrl) {
    Keyboard.dismiss();
    reset({ address: serverUrl });
    change.testServer(serverUrl);
  }

  const submitAddress = handleSubmit(({ address }) => testAddress(parseServerUrl(address).url));

  function handleChangeText(text) {
    field.onChange(text);
    change.resetStep();
  }

  if (step.name === 'approving') {
    return (
      <CertificateApproval
        serverUrl={step.serverUrl}
        fingerprint={step.fingerprint}
        isChanged={step.isChanged}
        onApprove={() => change.testServer(step.serverUrl, step.fingerprint)}
        onCancel={change.resetStep}
      />
    );
  }

  const isIdle = step.name !== 'tested' && !change.isTesting;
  const footer = (
    <>
      {step.name === 'tested' && step.isNew ? (
        <GlassButton label="Use this server" isBusy={change.isSaving} onPress={change.saveServer} />
      ) : (
        <GlassButton
          label={change.isTesting ? 'Testing…' : 'Test server'}
          isBusy={change.isTesting}
          onPress={submitAddress}
        />
      )}
      {isIdle && savedUrl !== defaultServerUrl && (
        <GlassButton
          label="Use the default server"
          variant="plain"
          onPress={() => testAddress(defaultServerUrl)}
        />
      )}
    </>
  );

  return (
    <Screen title="Server" footer={footer}>
      {renderStatus?.({
        isIdle: isIdle && !change.error,
        testSavedServer: () => testAddress(savedUrl),
      })}
      <GlassField
        ref={inputRef}
        label="Server address"
        placeholder="https://example.com/api"
        hint="https:// for Esplora, ssl:// for Electrum"
        errorText={fieldState.error?.message}
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={field.onBlur}
        onSubmitEditing={submitAddress}
        readOnly={change.isTesting}
        selectTextOnFocus={field.value === savedUrl}
        inputMode="url"
        enterKeyHint="go"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      <ErrorNotice error={change.error} />
      {step.name === 'tested' && <TestResult serverUrl={step.serverUrl} tip={step.tip} />}
      {step.name === 'saved' && (
        <Notice role="alert" icon={CircleCheck} color="incoming" title="Server saved" />
      )}
      <ServerFacts />
    </Screen>
  );
}

/** Returns true, or the message to show beside the field. */
function validateAddress(text, formatter) {
  try {
    parseServerUrl(text);
    return true;
  } catch (error) {
    return getErrorText(error, formatter).message;
  }
}
