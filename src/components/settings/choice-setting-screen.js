import { View } from 'react-native';

import { useApplication, useSettings } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ChoiceRow } from '../common/choice-row.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';

/** A setting with a few `options`, each `{ value, title, description }`. A tap saves it. */
export function ChoiceSettingScreen({ title, introduction, settingName, options }) {
  const { settings } = useApplication();
  const selectedValue = useSettings((state) => state[settingName]);
  const saveValue = useAction((value) => settings.update({ [settingName]: value }));
  return (
    <Screen title={title}>
      <Text color="muted">{introduction}</Text>
      <ErrorNotice error={saveValue.error} />
      <View role="radiogroup" aria-label={title}>
        <Section hasDividers>
          {options.map((option) => (
            <ChoiceRow
              key={String(option.value)}
              title={option.title}
              subtitle={option.description}
              isSelected={option.value === selectedValue}
              onPress={() => saveValue.run(option.value)}
            />
          ))}
        </Section>
      </View>
    </Screen>
  );
}
