import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTags } from '../../core/activity/activity-feed.js';
import { EMPTY_LABEL, MAX_TAG_LENGTH } from '../../core/labels.js';
import { useRuntime } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { useLabels } from '../../providers/wallet-data.js';
import { Chip } from '../common/chip.js';
import { ErrorNotice } from '../common/notice.js';
import { GlassField } from '../glass/glass-field.js';

const MAX_SUGGESTION_COUNT = 6;

/** The tags of one label, with controls to add and remove them. */
export function TagEditor({ labelKey }) {
  const { labels } = useRuntime();
  const tags = useLabels((labelsByKey) => (labelsByKey.get(labelKey) ?? EMPTY_LABEL).tags);
  const [isAdding, setIsAdding] = useState(false);
  const saveTags = useAction(async (nextTags) => {
    await labels.updateLabel(labelKey, { tags: nextTags });
    setIsAdding(false);
  });

  return (
    <View style={styles.editor}>
      <View style={styles.chips}>
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={X}
            iconColor="muted"
            aria-label={`Remove tag ${tag}`}
            onPress={() => saveTags.run(tags.filter((otherTag) => otherTag !== tag))}
          />
        ))}
        {!isAdding && <Chip label="Add tag" icon={Plus} onPress={() => setIsAdding(true)} />}
      </View>
      {isAdding && <NewTagField tags={tags} onAdd={(tag) => saveTags.run([...tags, tag])} />}
      <ErrorNotice error={saveTags.error} />
    </View>
  );
}

function NewTagField({ tags, onAdd }) {
  const [text, setText] = useState('');
  const suggestions = listTags(useLabels((labelsByKey) => labelsByKey))
    .filter((tag) => !tags.includes(tag) && tag.toLowerCase().startsWith(text.trim().toLowerCase()))
    .slice(0, MAX_SUGGESTION_COUNT);
  return (
    <>
      <View style={styles.chips}>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            icon={Plus}
            aria-label={`Add tag ${tag}`}
            onPress={() => onAdd(tag)}
          />
        ))}
      </View>
      <GlassField
        label="New tag"
        showsLabel={false}
        icon={Tag}
        placeholder="New tag"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onAdd(text)}
        maxLength={MAX_TAG_LENGTH}
        returnKeyType="done"
        autoFocus
        trailing={<Chip label="Add" isSelected onPress={() => onAdd(text)} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  editor: { gap: 4 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
