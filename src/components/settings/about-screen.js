import { useRouter } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Gift from 'lucide-react-native/icons/gift';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';
import Server from 'lucide-react-native/icons/server';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';

import { useServices, useSettings } from '../../providers/application.js';
import { BrandMark } from '../common/brand-mark.js';
import { Heading } from '../common/heading.js';
import { ListRow } from '../common/list-row.js';
import { Screen } from '../common/screen.js';
import { Section } from '../common/section.js';
import { Text } from '../common/text.js';

export function AboutScreen() {
  const router = useRouter();
  const { system } = useServices();
  const serverUrl = useSettings((settings) => settings.serverUrl);
  return (
    <Screen title="About">
      <View style={styles.brand}>
        <BrandMark size={84} />
        <Heading title="Holdfast" message={`Version ${system.appVersion}`} isCentered />
      </View>
      <Text>
        Your 12 words and keys never leave this phone. There is no account, no analytics and no
        Holdfast server. Those below see your IP address, and only what is listed.
      </Text>
      <Section title="What leaves your phone" hasDividers>
        <ListRow
          icon={Server}
          title="Your server"
          subtitle={`${serverUrl} is asked about your addresses and channels, and for fees and prices. It relays your transactions.`}
        />
        <ListRow
          icon={Zap}
          title="Lightning peers"
          subtitle="Your node id, your channel balance, and the amount and time of each payment."
        />
        <ListRow
          icon={AtSign}
          title="A Lightning address you pay"
          subtitle="Its server gets the amount that you want to send."
        />
        <ListRow
          icon={MapIcon}
          title="Mapbox"
          subtitle="Only on the Map tab: the area you look at, which can show roughly where you are, and a usage count."
        />
        <ListRow
          icon={Gift}
          title="Bitrefill"
          subtitle="Only in the Shop: what you browse, type and buy on its pages."
        />
      </Section>
      <Section title="Open source">
        <ListRow
          icon={Scale}
          title="Licences"
          onPress={() => router.navigate('/settings/licences')}
        />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: 12 },
});
