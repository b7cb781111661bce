import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { MAX_NOTE_LENGTH } from '../../core/labels.js';
import { BUTTON_HEIGHT, FIELD_RADIUS } from '../../lib/metrics.js';
import { useRuntime } from '../../providers/application.js';
import { useErrorText } from '../../providers/format.js';
import { createThemedStyles } from '../../providers/theme.js';
import { Icon } from '../common/icon.js';
import { PressTarget } from '../common/press-target.js';
import { Text } from '../common/text.js';
import { GlassField } from '../glass/glass-field.js';

/** A note that a tap makes editable. It is saved as it is typed, so leaving loses nothing. */
export function NoteEditor({ labelKey, note }) {
  const styles = useStyles();
  const { labels } = useRuntime();
  const [draft, setDraft] = useState(null);
  const [saveError, setSaveError] = useState(null);
  const errorText = useErrorText(saveError);

  function changeNote(text) {
    setDraft(text);
    setSaveError(null);
    labels.updateLabel(labelKey, { note: text }).catch(setSaveError);
  }

  if (draft === null) {
    return (
      <PressTarget
        aria-label={note ? `Edit note, ${note}` : 'Add a note'}
        pressedScale={0.98}
        onPress={() => setDraft(note)}
        style={styles.note}
      >
        <Icon icon={Pencil} size={20} color="muted" />
        <Text variant="label" color={note ? 'foreground' : 'muted'} style={styles.text}>
          {note || 'Add a note'}
        </Text>
      </PressTarget>
    );
  }
  return (
    <GlassField
      label="Note"
      showsLabel={false}
      placeholder="What was it for?"
      value={draft}
      onChangeText={changeNote}
      onBlur={() => !saveError && setDraft(null)}
      maxLength={MAX_NOTE_LENGTH}
      errorText={errorText?.message}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      multiline
      autoFocus
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: FIELD_RADIUS,
    backgroundColor: colors.fill,
  },
  text: { flex: 1 },
}));
