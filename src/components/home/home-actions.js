import { useRouter } from 'expo-router';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../providers/application.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { useOpenPayment } from '../send/use-open-payment.js';

export function HomeActions() {
  const router = useRouter();
  const openPayment = useOpenPayment();
  const isOffline = useIsOffline();
  return (
    <View style={styles.actions}>
      <GlassIconButton
        label="Send"
        icon={ArrowUpRight}
        showsLabel
        isDisabled={isOffline}
        onPress={() => openPayment()}
      />
      <GlassIconButton
        label="Scan"
        icon={ScanLine}
        showsLabel
        isPrimary
        onPress={() => router.navigate('/scan')}
      />
      <GlassIconButton
        label="Receive"
        icon={ArrowDownLeft}
        showsLabel
        onPress={() => router.navigate('/receive')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center', gap: 26, paddingTop: 4 },
});
