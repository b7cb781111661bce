import { useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { isPurchased } from '../../core/shop/checkout.js';
import { buildStorefrontUrl } from '../../core/shop/storefront-config.js';
import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { useTheme } from '../../providers/theme.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { CloseOrderPrompt } from './close-order-prompt.js';
import { ExternalLinkPrompt } from './external-link-prompt.js';
import { OrderBar } from './order-bar.js';
import { StorefrontPage } from './storefront-page.js';
import { useCheckout } from './use-checkout.js';

/** The embedded storefront, with its header and the state of its order. */
export function StorefrontVisit({ visit: { page, checkout }, isShown }) {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { storefront } = useServices();
  const { shop } = useRuntime();
  const { scheme } = useTheme();
  const requestedPage = useStore(shop.store, (state) => state.requestedPage);
  const { order, orderStatus, error, receiveMessage, reviewOrder } = useCheckout(checkout, isShown);
  const pageRef = useRef(null);
  // Fixed at first render: a new URL would reload the page and lose the order.
  const [url] = useState(() => buildStorefrontUrl(storefront, { page, colorScheme: scheme }));
  const [attemptCount, setAttemptCount] = useState(0);
  const [currentPage, setCurrentPage] = useState({ url, canGoBack: false });
  const [orderUrl, setOrderUrl] = useState(null);
  const [externalUrl, setExternalUrl] = useState(null);

  // The page's history cannot be walked forward, so Back stops at a purchase and leaves the shop.
  const isAtPurchase = isPurchased(orderStatus) && currentPage.url === orderUrl;
  const goesBackInPage = currentPage.canGoBack && !isAtPurchase;
  useEffect(() => {
    if (!isShown || !goesBackInPage) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      pageRef.current.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [isShown, goesBackInPage]);

  useEffect(() => {
    if (!isShown) pageRef.current?.dismissKeyboard();
  }, [isShown]);

  function handleMessage(message) {
    if (receiveMessage(message)) setOrderUrl(currentPage.url);
  }

  function renderFooter() {
    if (requestedPage)
      return <CloseOrderPrompt onKeep={shop.keepVisit} onClose={shop.replaceVisit} />;
    if (externalUrl) {
      return <ExternalLinkPrompt url={externalUrl} onClose={() => setExternalUrl(null)} />;
    }
    if (error) return <ErrorNotice error={error} />;
    return (
      order && <OrderBar order={order} status={orderStatus} onReview={() => reviewOrder(order)} />
    );
  }

  const closeButton = (
    <GlassIconButton
      icon={X}
      label="Close the shop"
      size={HEADER_BUTTON_SIZE}
      onPress={() => router.back()}
    />
  );
  // A hidden footer would still announce the order, also over the lock screen.
  const footer = isShown && renderFooter();
  return (
    <Screen
      title={storefront.name}
      isScrollable={false}
      onLeave={goesBackInPage ? () => pageRef.current.goBack() : undefined}
      trailing={goesBackInPage && closeButton}
    >
      {/* iOS's web view avoids the keyboard by itself; Android's edge-to-edge window does not. */}
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        enabled={Platform.OS === 'android'}
        style={styles.page}
      >
        <StorefrontPage
          key={attemptCount}
          ref={pageRef}
          url={url}
          onMessage={handleMessage}
          // The first link stays, so the page cannot swap it under the user's finger.
          onExternalLink={(linkUrl) => setExternalUrl((current) => current ?? linkUrl)}
          onHistoryChange={setCurrentPage}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </KeyboardAvoidingView>
      <View style={[footer && styles.footer, { paddingBottom: insets.bottom + 12 }]}>{footer}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: PAGE_MARGIN, paddingTop: 10 },
});
