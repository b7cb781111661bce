import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { MAX_NOTE_LENGTH } from '../../core/labels.js';
import { useRuntime } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { GlassField } from '../glass/glass-field.js';

const MAX_SINGLE_LINE_LENGTH = 26;

/** A note that is saved as it is typed, so leaving the screen loses nothing. */
export function NoteEditor({ labelKey, note }) {
  const { labels } = useRuntime();
  const [draft, setDraft] = useState(null);
  // Decided once: changing `multiline` while the user types would remount the input.
  const [isMultiline] = useState(note.length > MAX_SINGLE_LINE_LENGTH);
  const [saveError, setSaveError] = useState(null);

  function changeNote(text) {
    setDraft(text);
    setSaveError(null);
    labels.updateLabel(labelKey, { note: text }).catch(setSaveError);
  }

  return (
    <GlassField
      label="Note"
      showsLabel={false}
      icon={Pencil}
      placeholder="Add a note"
      value={draft ?? note}
      onChangeText={changeNote}
      maxLength={MAX_NOTE_LENGTH}
      multiline={isMultiline}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      errorText={useErrorText(saveError)?.message}
    />
  );
}
