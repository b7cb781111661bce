import { useLocalSearchParams, useRouter } from 'expo-router';
import Bitcoin from 'lucide-react-native/icons/bitcoin';
import Navigation from 'lucide-react-native/icons/navigation';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { findMerchantById } from '../../core/merchants/merchant-index.js';
import { parseWebAddress } from '../../core/shop/web-address.js';
import { BUTTON_HEIGHT } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { useAction } from '../../providers/use-action.js';
import { Chip } from '../common/chip.js';
import { IconBadge } from '../common/icon.js';
import { Notice } from '../common/notice.js';
import { Sheet } from '../common/sheet.js';
import { EmptyState } from '../common/status-view.js';
import { Text } from '../common/text.js';
import { GlassButton } from '../glass/glass-button.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { getMerchantAppearance } from './merchant-appearance.js';
import { useDirectory, useDistanceText } from './use-directory.js';

// The sheet fits its content, so the details leave room for its header and its buttons.
const RESERVED_HEIGHT = 200;

export function MerchantSheet() {
  const { id } = useLocalSearchParams();
  const entries = useDirectory((state) => state.entries);
  const merchant = useMemo(() => findMerchantById(entries, id), [entries, id]);
  return (
    <Sheet>
      {merchant ? (
        <MerchantDetails merchant={merchant} />
      ) : (
        <EmptyState icon={MapPinOff} title="Place not found" message="Search for it on the map." />
      )}
    </Sheet>
  );
}

function MerchantDetails({ merchant }) {
  const router = useRouter();
  const { system } = useServices();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const distanceText = useDistanceText(merchant);
  const openMapsApp = useAction(() => system.openUrl(buildMapsAppUrl(merchant)));
  const { label, icon, color } = getMerchantAppearance(merchant);
  const companionHost = parseWebAddress(merchant.requiredAppUrl)?.host;
  return (
    <>
      <ScrollView
        nestedScrollEnabled
        style={{ maxHeight: height - insets.top - insets.bottom - RESERVED_HEIGHT }}
        contentContainerStyle={styles.details}
      >
        <View style={styles.summary}>
          <IconBadge icon={icon} color={color} size={72} />
          <Text variant="title" role="heading" isCentered>
            {merchant.name}
          </Text>
          <Text color="muted" isCentered>
            {[label, merchant.city, distanceText && `${distanceText} away`]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        <View style={styles.methods}>
          {getPaymentMethods(merchant).map((method) => (
            <Chip key={method.label} {...method} />
          ))}
        </View>
        {!!companionHost && (
          <Notice
            icon={Smartphone}
            title="Needs a companion app"
            message={`This place takes bitcoin through the app at ${companionHost}.`}
          />
        )}
        <Text variant="caption" color="muted" isCentered>
          Listed by volunteers. Ask before you order.
        </Text>
        {!!openMapsApp.error && (
          <Notice role="alert" message="No maps app could open this place." />
        )}
      </ScrollView>
      <View style={styles.actions}>
        <GlassIconButton
          label="Open in Maps"
          icon={Navigation}
          size={BUTTON_HEIGHT}
          onPress={() => openMapsApp.run()}
        />
        <GlassButton
          label="Scan to pay"
          icon={ScanLine}
          onPress={() => router.replace('/scan')}
          style={styles.mainAction}
        />
      </View>
    </>
  );
}

// A null flag is unknown, which is never shown as a refusal.
function getPaymentMethods({ acceptsLightning, acceptsOnchain }) {
  const methods = [
    acceptsLightning && { label: 'Accepts Lightning', icon: Zap, iconColor: 'lightning' },
    acceptsOnchain && { label: 'Accepts on-chain', icon: Bitcoin, iconColor: 'onchain' },
  ].filter(Boolean);
  if (methods.length === 0) {
    methods.push({ label: 'Accepts bitcoin', icon: Bitcoin, iconColor: 'onchain' });
  }
  if (acceptsLightning === false) methods.push({ label: 'No Lightning', color: 'muted' });
  if (acceptsOnchain === false) methods.push({ label: 'No on-chain', color: 'muted' });
  return methods;
}

function buildMapsAppUrl({ name, lat, lon }) {
  // Android reads the label up to the first closing parenthesis.
  const label = encodeURIComponent(name.replace(/[()]/g, ''));
  return Platform.select({
    ios: `maps://?ll=${lat},${lon}&q=${label}`,
    default: `geo:${lat},${lon}?q=${lat},${lon}(${label})`,
  });
}

const styles = StyleSheet.create({
  details: { gap: 14 },
  summary: { alignItems: 'center', gap: 6 },
  methods: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  mainAction: { flex: 1 },
});
