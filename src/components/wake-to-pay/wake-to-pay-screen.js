import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Moon from 'lucide-react-native/icons/moon';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import { useStore } from 'zustand';

import { useApplication, useRuntime, useSettings } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { ListRow } from '../common/list-row.js';
import { ErrorNotice, Notice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { ToggleRow } from '../common/toggle-row.js';
import { GlassCard } from '../glass/glass-card.js';

const CONTINUOUS_FACTS = [
  {
    icon: Radio,
    title: 'Stays online',
    subtitle: 'Payments arrive while you use other apps, until you swipe Holdfast away.',
  },
  {
    icon: BatteryMedium,
    title: 'Uses some battery',
    subtitle: 'A notification shows while Spending is kept online.',
  },
];
const BRIEF_FACTS = [
  {
    icon: Timer,
    title: 'About 30 seconds',
    subtitle: 'That is how long this phone lets Holdfast receive after you leave it.',
  },
];
const COMMON_FACTS = [
  {
    icon: Moon,
    title: 'When Holdfast is not running',
    subtitle:
      'A payment that is already on its way settles when you next open Holdfast. A new one fails, and the sender keeps their money.',
  },
  {
    icon: ShieldCheck,
    title: 'Safety checks, on or off',
    subtitle:
      'When the phone allows it, Holdfast checks your channels in the background and tells you if one has closed.',
  },
];

export function WakeToPayScreen() {
  const { settings, services } = useApplication();
  const { lightning } = useRuntime();
  const isOn = useSettings((state) => state.wakeToPay);
  const permission = useStore(lightning.store, (state) => state.notificationPermission);
  const hasChannel = useStore(lightning.store, (state) => state.channels.length > 0);
  const facts = services.backgroundWork.canStayOnline ? CONTINUOUS_FACTS : BRIEF_FACTS;

  const saveSetting = useAction(async (wakeToPay) => {
    if (wakeToPay && permission === 'undetermined') await lightning.requestNotificationPermission();
    await settings.update({ wakeToPay });
  });

  return (
    <Screen title="Wake to pay">
      <GlassCard hasRows>
        <ToggleRow
          icon={BellRing}
          title="Wake to pay"
          subtitle="Receive on Lightning in the background"
          isOn={isOn}
          onChange={saveSetting.run}
        />
      </GlassCard>
      <ErrorNotice error={saveSetting.error} />
      {isOn && !hasChannel && <Notice message="It starts once Spending has a channel." />}
      {isOn && permission === 'denied' && (
        <Notice
          icon={BellOff}
          color="destructive"
          title="Notifications are off"
          message="Turn them on to hear when a payment arrives"
          onPress={services.system.openSettings}
        />
      )}
      <Section title="What this phone can do" hasDividers>
        {[...facts, ...COMMON_FACTS].map((fact) => (
          <ListRow key={fact.title} {...fact} />
        ))}
      </Section>
    </Screen>
  );
}
