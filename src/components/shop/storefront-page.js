import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { classifyNavigation, getStorefrontOrigin } from '../../core/shop/navigation-policy.js';
import { CARD_RADIUS, PAGE_MARGIN } from '../../lib/metrics.js';
import { useServices } from '../../providers/application.js';
import { createThemedStyles, useTheme } from '../../providers/theme.js';
import { Skeleton } from '../common/skeleton.js';
import { StatusView } from '../common/status-view.js';
import { GlassButton } from '../glass/glass-button.js';

const LOAD_TIMEOUT_MS = 30_000;

/** One attempt to load the storefront, with its loading and failed states. */
export function StorefrontPage(props) {
  const { ref, url, onMessage, onExternalLink, onHistoryChange, onRetry } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { storefront, nativeViews } = useServices();
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  function showFailure() {
    setStatus('failed');
    onHistoryChange({ url, canGoBack: false });
  }

  function handleNavigationRequest(request) {
    const decision = classifyNavigation(storefront, request);
    if (decision === 'external') onExternalLink(request.url);
    return decision === 'allow';
  }

  // A new window is never opened in the app, not even for one of the storefront's own pages.
  function handleOpenWindow(targetUrl) {
    const decision = classifyNavigation(storefront, { url: targetUrl, isTopFrame: true });
    if (decision !== 'block' && targetUrl.startsWith('https://')) onExternalLink(targetUrl);
  }

  function handleNavigation(page) {
    const decision = classifyNavigation(storefront, { url: page.url, isTopFrame: true });
    if (decision === 'allow') onHistoryChange(page);
    else showFailure();
  }

  if (status === 'failed') {
    return (
      <ScrollView contentContainerStyle={styles.failure}>
        <StatusView
          icon={WifiOff}
          title="The shop didn’t load"
          message="Check your connection and try again."
        />
        <GlassButton label="Retry" onPress={onRetry} />
      </ScrollView>
    );
  }
  return (
    <View style={styles.page}>
      <nativeViews.Storefront
        ref={ref}
        url={url}
        origin={getStorefrontOrigin(storefront)}
        backgroundColor={colors.background}
        onMessage={onMessage}
        onNavigationRequest={handleNavigationRequest}
        onNavigation={handleNavigation}
        onOpenWindow={handleOpenWindow}
        // Android reports a failed page as loaded too, in either order.
        onLoad={() => setStatus((current) => (current === 'failed' ? current : 'loaded'))}
        onLoadError={showFailure}
      />
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label="Loading the shop" style={styles.skeleton}>
          <Skeleton height={50} />
          {[0, 1, 2].map((row) => (
            <View key={row} style={styles.skeletonRow}>
              <Skeleton width="48%" height={132} radius={CARD_RADIUS} />
              <Skeleton width="48%" height={132} radius={CARD_RADIUS} />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, overflow: 'hidden' },
  failure: { flexGrow: 1, paddingHorizontal: PAGE_MARGIN },
  skeleton: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    gap: 14,
    padding: PAGE_MARGIN,
    backgroundColor: colors.background,
  },
  skeletonRow: { flexDirection: 'row', justifyContent: 'space-between' },
}));
