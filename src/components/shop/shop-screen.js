import { useRouter } from 'expo-router';
import BedDouble from 'lucide-react-native/icons/bed-double';
import CardSim from 'lucide-react-native/icons/card-sim';
import Headphones from 'lucide-react-native/icons/headphones';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tv from 'lucide-react-native/icons/tv';
import Utensils from 'lucide-react-native/icons/utensils';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime, useServices } from '../../providers/application.js';
import { IconBadge } from '../common/icon.js';
import { ListRow } from '../common/list-row.js';
import { Notice } from '../common/notice.js';
import { Section } from '../common/section.js';
import { TabScreen } from '../common/tab-screen.js';
import { Text } from '../common/text.js';
import { FlightArtwork, GamingArtwork, GiftCardArtwork, TopUpArtwork } from './artwork.js';
import { PAGE_TEXT } from './page-text.js';
import { ProductCard, useHasLargeText } from './product-card.js';

const MORE_PAGES = [
  { page: 'esims', icon: CardSim },
  { page: 'groceries', icon: ShoppingBasket },
  { page: 'foodDelivery', icon: Utensils },
  { page: 'streaming', icon: Tv },
  { page: 'travel', icon: BedDouble },
  { page: 'electronics', icon: Headphones },
];

/** The Shop tab. It is native, so the storefront hears nothing until the user picks a page. */
export function ShopScreen() {
  const router = useRouter();
  const { connectivity, storefront } = useServices();
  const hasOrder = useStore(
    useRuntime().shop.store,
    ({ visit }) => visit?.checkout.listOrders().length > 0,
  );
  const hasLargeText = useHasLargeText();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);

  const openPage = (page) => router.navigate({ pathname: '/storefront', params: { page } });
  const getCardProps = (page) => ({ ...PAGE_TEXT[page], onPress: () => openPage(page) });

  return (
    <TabScreen title="Shop">
      <Text color="muted" style={styles.subtitle}>
        Everyday things, paid in bitcoin.
      </Text>
      {!isConnected && (
        <Notice icon={WifiOff} title="Offline" message="The shop needs an internet connection." />
      )}
      {hasOrder && (
        <Notice
          icon={ReceiptText}
          color="onchain"
          title="Back to your order"
          message="It closes when you quit Holdfast"
          onPress={() => router.navigate('/storefront')}
        />
      )}
      <View style={styles.cards}>
        <ProductCard
          {...getCardProps('giftCards')}
          artwork={GiftCardArtwork}
          tone="orange"
          isWide
        />
        <View style={[styles.cards, !hasLargeText && styles.cardRow]}>
          <ProductCard {...getCardProps('topUps')} artwork={TopUpArtwork} tone="violet" />
          <ProductCard {...getCardProps('flights')} artwork={FlightArtwork} tone="blue" />
        </View>
        <ProductCard {...getCardProps('gaming')} artwork={GamingArtwork} tone="green" isWide />
      </View>
      <Section title="More to buy" hasDividers>
        {MORE_PAGES.map(({ page, icon }) => (
          <ListRow
            key={page}
            title={PAGE_TEXT[page].title}
            subtitle={PAGE_TEXT[page].message}
            leading={<IconBadge icon={icon} />}
            onPress={() => openPage(page)}
          />
        ))}
      </Section>
      <Notice
        icon={ShieldCheck}
        title={`Sold by ${storefront.name}`}
        message="The shop sees your IP address and what you enter there, never your balance or keys. You confirm every payment in Holdfast."
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  subtitle: { marginTop: -12 },
  cards: { gap: 12 },
  cardRow: { flexDirection: 'row' },
});
