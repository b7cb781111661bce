import Eye from 'lucide-react-native/icons/eye';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { addAlpha } from '../../lib/colors.js';
import { useApplication, useRuntime, useSettings } from '../../providers/application.js';
import { createThemedStyles } from '../../providers/theme.js';
import { useAction } from '../../providers/use-action.js';
import { useNow } from '../../providers/use-now.js';
import { getWidgetContent } from '../../widgets/widget-content.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Text } from '../common/text.js';
import { ToggleRow } from '../common/toggle-row.js';
import { WidgetPreview } from './widget-preview.js';

const AGE_UPDATE_INTERVAL_MS = 60_000;

export function WidgetsScreen() {
  const styles = useStyles();
  const { settings, services } = useApplication();
  const showsBalance = useSettings((state) => state.widgetsShowBalance);
  const saveSetting = useAction((widgetsShowBalance) => settings.update({ widgetsShowBalance }));
  const snapshot = useStore(useRuntime().widgets.store);
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const content = getWidgetContent(snapshot, { locale: services.locale, nowMs });

  return (
    <Screen title="Widgets">
      <View style={styles.wallpaper}>
        <WidgetPreview content={content.balance} />
        <WidgetPreview content={content.fees} />
      </View>
      <ToggleRow
        icon={Eye}
        title="Show balance"
        subtitle="Anyone who sees your home screen sees it"
        isOn={showsBalance}
        onChange={saveSetting.run}
      />
      <ErrorNotice error={saveSetting.error} />
      <Notice
        icon={Plus}
        title="Add a widget"
        message="Touch and hold your home screen, choose Widgets, then Holdfast."
      />
      <Text variant="caption" color="muted">
        It is a good time to send when the normal fee is at most one and a half times the lowest
        that this phone has seen in 24 hours.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  wallpaper: {
    gap: 14,
    padding: 14,
    borderRadius: 38,
    backgroundColor: addAlpha(colors.muted, 0.22),
  },
}));
