import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, useRef, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { buildStorefrontUrl } from '../../core/shop/storefront-config.js';
import { PAGE_MARGIN } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { useTheme } from '../../providers/theme.js';
import { HEADER_BUTTON_SIZE } from '../common/header.js';
import { ErrorNotice } from '../common/notice.js';
import { Screen } from '../common/screen.js';
import { GlassIconButton } from '../glass/glass-icon-button.js';
import { ExternalLinkPrompt } from './external-link-prompt.js';
import { OrderBar } from './order-bar.js';
import { StorefrontPage } from './storefront-page.js';
import { useCheckout } from './use-checkout.js';

/** The embedded storefront. It stays mounted under Review, so the user returns to the order. */
export function StorefrontScreen() {
  const router = useRouter();
  const insets = useSafeAreaInsets();
  const { page } = useLocalSearchParams();
  const { storefront } = useServices();
  const { scheme } = useTheme();
  const { order, orderStatus, error, receiveMessage, reviewOrder } = useCheckout();
  const pageRef = useRef(null);
  // Fixed at first render: a new URL would reload the page and lose the order.
  const [url] = useState(() => buildStorefrontUrl(storefront, { page, colorScheme: scheme }));
  const [attemptCount, setAttemptCount] = useState(0);
  const [canGoBack, setCanGoBack] = useState(false);
  const [externalUrl, setExternalUrl] = useState(null);

  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        pageRef.current.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  const closeButton = (
    <GlassIconButton
      icon={X}
      label="Close the shop"
      size={HEADER_BUTTON_SIZE}
      onPress={() => router.back()}
    />
  );
  const hasFooter = Boolean(order || error || externalUrl);
  return (
    <Screen
      title={storefront.name}
      isScrollable={false}
      onLeave={canGoBack ? () => pageRef.current.goBack() : undefined}
      trailing={canGoBack && closeButton}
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
          onMessage={receiveMessage}
          // The first link stays, so the page cannot swap it under the user's finger.
          onExternalLink={(linkUrl) => setExternalUrl((current) => current ?? linkUrl)}
          onHistoryChange={setCanGoBack}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </KeyboardAvoidingView>
      <View style={[hasFooter && styles.footer, { paddingBottom: insets.bottom + 12 }]}>
        {externalUrl ? (
          <ExternalLinkPrompt url={externalUrl} onClose={() => setExternalUrl(null)} />
        ) : (
          <>
            <ErrorNotice error={error} />
            {order && (
              <OrderBar order={order} status={orderStatus} onReview={() => reviewOrder(order)} />
            )}
          </>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  footer: { gap: 10, paddingHorizontal: PAGE_MARGIN, paddingTop: 10 },
});
