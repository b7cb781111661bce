import { FlashList } from '@shopify/flash-list';
import Coins from 'lucide-react-native/icons/coins';
import { useCallback, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { PAGE_MARGIN } from '../../lib/metrics.js';
import { Divider } from '../common/section.js';
import { SkeletonRows } from '../common/skeleton.js';
import { EmptyState } from '../common/status-view.js';
import { CoinRow, isSelectable } from './coin-row.js';

/** The coins among `outpoints` that can still be spent: `{ outpoints, totalSat }`. */
export function useCoinSelection(wallet, outpoints) {
  const utxos = useStore(wallet.store, (state) => state.utxos);
  return useMemo(() => {
    const chosenOutpoints = new Set(outpoints);
    const coins = utxos.filter((utxo) => chosenOutpoints.has(utxo.outpoint) && isSelectable(utxo));
    return {
      outpoints: coins.map((utxo) => utxo.outpoint),
      totalSat: coins.reduce((sum, utxo) => sum + utxo.valueSat, 0),
    };
  }, [utxos, outpoints]);
}

/** Every coin of `wallet`, virtualised. `onChange` receives the new list of selected outpoints. */
export function CoinList({ wallet, selectedOutpoints, header, onChange, onOpen }) {
  const utxos = useStore(wallet.store, (state) => state.utxos);
  const isLoaded = useStore(wallet.store, (state) => state.isHistoryLoaded);

  const renderCoin = useCallback(
    ({ item: utxo }) => {
      const isSelected = selectedOutpoints.includes(utxo.outpoint);
      const toggleCoin = (outpoint) =>
        onChange(
          isSelected
            ? selectedOutpoints.filter((selected) => selected !== outpoint)
            : [...selectedOutpoints, outpoint],
        );
      return <CoinRow utxo={utxo} isSelected={isSelected} onToggle={toggleCoin} onOpen={onOpen} />;
    },
    [selectedOutpoints, onChange, onOpen],
  );

  const emptyView = isLoaded ? (
    <EmptyState
      icon={Coins}
      title="No coins yet"
      message="Each payment that you receive on-chain becomes a coin here."
    />
  ) : (
    <SkeletonRows rowCount={4} />
  );

  return (
    <FlashList
      data={utxos}
      keyExtractor={(utxo) => utxo.outpoint}
      renderItem={renderCoin}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: PAGE_MARGIN, paddingVertical: 8 },
});
