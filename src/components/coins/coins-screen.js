import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { HOT_WALLET_ID } from '../../core/constants.js';
import { useIsOffline, useOnchainWallet } from '../../providers/application.js';
import { useFormat } from '../../providers/format.js';
import { AmountDisplay } from '../common/amount-display.js';
import { DetailRow } from '../common/detail-row.js';
import { Screen } from '../common/screen.js';
import { GlassButton } from '../glass/glass-button.js';
import { OfflineNotice } from '../send/offline-notice.js';
import { useOpenPayment } from '../send/use-open-payment.js';
import { CoinList, useCoinSelection } from './coin-list.js';

/** A wallet's coins outside a payment: tag them, freeze them, or start a payment from some. */
export function CoinsScreen() {
  const router = useRouter();
  const { walletId = HOT_WALLET_ID } = useLocalSearchParams();
  const { formatCount, formatSats } = useFormat();
  const openPayment = useOpenPayment();
  const isOffline = useIsOffline();
  const wallet = useOnchainWallet(walletId);
  const [chosenOutpoints, setChosenOutpoints] = useState([]);
  const { outpoints, totalSat } = useCoinSelection(wallet, chosenOutpoints);

  const footer = (
    <>
      <OfflineNotice />
      <DetailRow label="Selected" value={formatSats(totalSat)} />
      <GlassButton
        label={`Send from ${formatCount(outpoints.length, 'coin')}`}
        isDisabled={isOffline}
        onPress={() => openPayment({ walletId, selectedOutpoints: outpoints })}
      />
    </>
  );

  return (
    <Screen title="Coins" isScrollable={false} footer={outpoints.length > 0 && footer}>
      <CoinList
        wallet={wallet}
        selectedOutpoints={outpoints}
        header={<CoinTotals wallet={wallet} />}
        onChange={setChosenOutpoints}
        onOpen={(outpoint) =>
          router.navigate({ pathname: '/coin', params: { walletId, outpoint } })
        }
      />
    </Screen>
  );
}

function CoinTotals({ wallet }) {
  const { formatCount, formatSats } = useFormat();
  const { utxos, balanceSat } = useStore(wallet.store);
  if (utxos.length === 0) return null;
  const frozenSat = utxos.reduce((sum, utxo) => sum + (utxo.frozen ? utxo.valueSat : 0), 0);
  const countText = formatCount(utxos.length, 'coin');
  return (
    <View style={styles.totals}>
      <AmountDisplay
        amountSat={balanceSat}
        size={44}
        caption={frozenSat > 0 ? `${countText} · ${formatSats(frozenSat)} frozen` : countText}
      />
    </View>
  );
}

const styles = StyleSheet.create({ totals: { paddingBottom: 16 } });
