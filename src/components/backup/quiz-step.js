import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { isQuizAnswerCorrect, pickQuizIndices } from '../../core/seed/quiz.js';
import { useApplication } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { Heading } from '../common/heading.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassField } from '../glass/glass-field.js';
import { WORD_INPUT_PROPS } from '../onboarding/secret-input-props.js';

const MAX_ANSWER_LENGTH = 20;
const ORDINALS = '1st 2nd 3rd 4th 5th 6th 7th 8th 9th 10th 11th 12th'.split(' ');

/** Asks for three of the words. There is no peek: starting again picks the three anew. */
export function QuizStep({ leading, onLeave, onVerified, onRestart }) {
  const { security, services } = useApplication();
  const [wordIndices] = useState(pickQuizIndices);
  const [hasFailed, setHasFailed] = useState(false);
  const { control, getValues, setError, clearErrors, setFocus } = useForm({
    defaultValues: Object.fromEntries(wordIndices.map((index) => [getFieldName(index), ''])),
  });

  const check = useAction(async () => {
    const mnemonic = await security.vault.readMnemonic();
    const wrongIndices = wordIndices.filter(
      (index) => !isQuizAnswerCorrect(mnemonic, index, getValues(getFieldName(index))),
    );
    for (const index of wrongIndices) {
      setError(getFieldName(index), { message: `That isn’t word ${index + 1}. Check your paper.` });
    }
    if (wrongIndices.length > 0) {
      services.haptics.playError();
      setHasFailed(true);
      return;
    }
    await security.markBackedUp();
    services.haptics.playSuccess();
    onVerified?.();
  });

  function renderField(wordIndex, position) {
    const name = getFieldName(wordIndex);
    const isLast = position === wordIndices.length - 1;
    return (
      <Controller
        key={name}
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <GlassField
            {...WORD_INPUT_PROPS}
            ref={field.ref}
            label={`Word ${wordIndex + 1}`}
            placeholder={`The ${ORDINALS[wordIndex]} word`}
            value={field.value}
            errorText={fieldState.error?.message}
            maxLength={MAX_ANSWER_LENGTH}
            autoFocus={position === 0}
            returnKeyType={isLast ? 'done' : 'next'}
            submitBehavior="submit"
            onChangeText={(text) => {
              clearErrors(name);
              field.onChange(text);
            }}
            onSubmitEditing={
              isLast ? check.run : () => setFocus(getFieldName(wordIndices[position + 1]))
            }
          />
        )}
      />
    );
  }

  return (
    <Screen
      leading={leading}
      onLeave={onLeave}
      footer={
        <>
          <ErrorNotice error={check.error} />
          <GlassButton label="Check" isBusy={check.isPending} onPress={check.run} />
        </>
      }
    >
      <Heading title="Check your backup" message="Type these three words from your paper." />
      {wordIndices.map(renderField)}
      {hasFailed && <GlassButton variant="plain" label="Start again" onPress={onRestart} />}
    </Screen>
  );
}

function getFieldName(wordIndex) {
  return `word${wordIndex}`;
}
