import Gift from 'lucide-react-native/icons/gift';
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { IconBadge } from '../../src/components/common/icon.js';
import { ListRow } from '../../src/components/common/list-row.js';
import { Section } from '../../src/components/common/section.js';
import { StatusView } from '../../src/components/common/status-view.js';
import { GlassButton } from '../../src/components/glass/glass-button.js';
import { useServices } from '../../src/providers/application.js';
import { useFormat } from '../../src/providers/format.js';
import { listProducts } from '../storefront/catalog.js';

/** Stands in for the WebView where there is none, with the same props and the same messages. */
export function createStorefrontView({ orders }) {
  return function StorefrontView(props) {
    const { ref, url, origin, onMessage, onNavigation, onOpenWindow, onLoad, onLoadError } = props;
    const { connectivity } = useServices();
    const { formatSats } = useFormat();
    const [checkout, setCheckout] = useState(null);

    const finishLoading = useEffectEvent((isConnected) => (isConnected ? onLoad() : onLoadError()));
    useEffect(() => connectivity.subscribe((value) => finishLoading(value)), [connectivity]);

    function showCheckout(nextCheckout) {
      setCheckout(nextCheckout);
      onNavigation({ url, canGoBack: nextCheckout !== null });
    }
    useImperativeHandle(ref, () => ({
      goBack: () => showCheckout(null),
      dismissKeyboard: Keyboard.dismiss,
    }));

    const postOrder = (order) => onMessage({ data: JSON.stringify(order), senderUrl: origin });

    async function submitOrder(product) {
      const order = await orders.createOrder(product.id);
      showCheckout({ product, order });
      postOrder(order);
    }

    return (
      <ScrollView testID="storefront" contentContainerStyle={styles.page}>
        {checkout ? (
          <StatusView
            icon={Gift}
            color="onchain"
            title="Your order"
            message={checkout.product.title}
          >
            <GlassButton
              label="Repeat the message"
              variant="plain"
              onPress={() => postOrder(checkout.order)}
            />
            <GlassButton
              label="How to redeem"
              variant="plain"
              onPress={() => onOpenWindow('https://redeem.example/help')}
            />
          </StatusView>
        ) : (
          <Section title="Invented products, paid in regtest coins" hasDividers>
            {listProducts(url).map((product) => (
              <ListRow
                key={product.id}
                title={product.title}
                subtitle={formatSats(product.amountSat)}
                leading={<IconBadge icon={Gift} color="onchain" />}
                onPress={() => submitOrder(product).catch(onLoadError)}
              />
            ))}
          </Section>
        )}
      </ScrollView>
    );
  };
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, padding: 20 },
});
