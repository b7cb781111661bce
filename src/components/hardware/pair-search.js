import Bluetooth from 'lucide-react-native/icons/bluetooth';
import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { SkeletonRows } from '../common/skeleton.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassCard } from '../glass/glass-card.js';
import { DeviceStatus } from './device-status.js';

export function PairSearch({ pairing, screenProps }) {
  const { nearbyDevices, isSearching } = pairing;
  const hasDevices = nearbyDevices.length > 0;
  const footer = (
    <GlassButton
      label={isSearching ? 'Searching' : 'Search again'}
      icon={RotateCw}
      variant="secondary"
      isBusy={isSearching}
      onPress={pairing.search}
    />
  );
  return (
    <Screen {...screenProps} footer={footer}>
      <DeviceStatus
        title={hasDevices ? 'Choose your device' : 'Looking for your device'}
        message={hasDevices ? 'Tap the one that’s yours.' : 'Keep it close to this phone.'}
        badgeIcon={Bluetooth}
        isWaiting={isSearching}
      >
        <GlassCard hasRows>
          {!hasDevices && <SkeletonRows rowCount={1} />}
          <Section hasDividers>
            {nearbyDevices.map((device) => (
              <ListRow
                key={device.id}
                leading={<IconBadge icon={Bluetooth} />}
                title={device.name}
                subtitle={device.model}
                onPress={() => pairing.connect(device)}
              />
            ))}
          </Section>
        </GlassCard>
      </DeviceStatus>
    </Screen>
  );
}
