import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useReducer, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { subscribeToBackgroundTimeout } from '../../core/security/auto-lock.js';
import { parseFields } from '../../core/seed/mnemonic-fields.js';
import { useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { Heading } from '../common/heading.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { useScreenPrivacy } from '../security/use-screen-privacy.js';
import { FormError } from './form-error.js';
import { PassphraseField } from './passphrase-field.js';
import { useDiscardGuard } from './use-discard-guard.js';
import { useWordFields } from './use-word-fields.js';
import { WordColumns } from './word-columns.js';
import { WordField } from './word-field.js';
import { WordSuggestions } from './word-suggestions.js';

// Long enough to copy the words from another app, a few at a time.
export const INPUT_TIMEOUT_MS = 5 * 60_000;

/**
 * A page that takes 12 words and a passphrase. `onSubmit({ mnemonic, passphrase })` receives only
 * a valid mnemonic, and its rejection is shown. `children` go below the passphrase.
 * No lock protects the page, so INPUT_TIMEOUT_MS in the background empties it.
 */
export function MnemonicForm(props) {
  useScreenPrivacy();
  const services = useServices();
  const [formKey, resetForm] = useReducer((key) => key + 1, 0);
  useEffect(() => subscribeToBackgroundTimeout(services, INPUT_TIMEOUT_MS, resetForm), [services]);
  return <MnemonicFormContent key={formKey} {...props} />;
}

function MnemonicFormContent({ title, message, submitLabel, hasPassphrase, onSubmit, children }) {
  const { clipboard } = useServices();
  const [passphrase, setPassphrase] = useState(hasPassphrase ? '' : null);
  const submission = useAction(async ({ words, hasPastedWords }) => {
    Keyboard.dismiss();
    await onSubmit({ mnemonic: parseFields(words), passphrase });
    // Other apps can read the clipboard.
    if (hasPastedWords) await clipboard.setText('');
  });
  const fields = useWordFields({ onEdit: submission.clearError });
  const paste = useAction(async () => {
    const text = await clipboard.getText();
    if (text) fields.pasteText(text);
  });
  const hasWords = fields.words.some((word) => word !== '');
  const discardGuard = useDiscardGuard(hasWords && !submission.isPending);
  const error = fields.error ?? submission.error ?? paste.error;
  const hasCompletions = fields.completions.words.length > 0;
  const showsNearMatches = !hasCompletions && fields.nearMatches.words.length > 0;

  function changePassphrase(text) {
    submission.clearError();
    setPassphrase(text);
  }

  // In the footer the error shows above the keyboard and on the smallest phone.
  const formFooter = (
    <>
      {error && <FormError error={error} hasSuggestions={showsNearMatches} />}
      {showsNearMatches && <WordSuggestions {...fields.nearMatches} />}
      {hasCompletions ? (
        <WordSuggestions {...fields.completions} />
      ) : (
        <GlassButton
          label={submitLabel}
          isDisabled={!hasWords || fields.error !== null}
          isBusy={submission.isPending}
          onPress={() => submission.run(fields)}
        />
      )}
    </>
  );

  return (
    <Screen
      trailing={
        <GlassIconButton
          icon={ClipboardPaste}
          label="Paste"
          size={HEADER_BUTTON_SIZE}
          onPress={paste.run}
        />
      }
      footer={discardGuard.isAsking ? <DiscardQuestion {...discardGuard} /> : formFooter}
    >
      <Heading title={title} message={message} />
      <WordColumns
        rowGap={8}
        renderWord={(index) => <WordField key={index} {...fields.getFieldProps(index)} />}
      />
      <View style={styles.options}>
        {passphrase === null ? (
          <GlassButton
            variant="plain"
            icon={KeyRound}
            label="Add a passphrase"
            onPress={() => setPassphrase('')}
          />
        ) : (
          <PassphraseField
            autoFocus={!hasPassphrase}
            value={passphrase}
            onFocus={fields.leaveFields}
            onChangeText={changePassphrase}
          />
        )}
        {children}
      </View>
    </Screen>
  );
}

function DiscardQuestion({ discard, keep }) {
  return (
    <>
      <Text variant="row" role="alert" isCentered>
        Discard the words you typed?
      </Text>
      <GlassButton label="Keep typing" onPress={keep} />
      <GlassButton variant="plain" label="Discard" onPress={discard} />
    </>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -6 },
});
