import { isAutopilotUtxo } from './coin-selection.js';

const COINBASE_MATURITY = 100;

/**
 * Joins the history's coins with the chain tip and the labels. Returns `utxos` and the three
 * balances. Each unchanged item of `previousUtxos` keeps its identity.
 */
export function buildUtxos({ coins, tipHeight, labels, previousUtxos }) {
  const previousByOutpoint = new Map();
  for (const utxo of previousUtxos) previousByOutpoint.set(utxo.outpoint, utxo);
  const balances = { balanceSat: 0, spendableSat: 0, pendingSat: 0 };

  const utxos = coins.map((coin) => {
    const utxo = createUtxo(coin, tipHeight, labels.getLabel(`coin:${coin.outpoint}`));
    balances.balanceSat += utxo.valueSat;
    if (isAutopilotUtxo(utxo)) balances.spendableSat += utxo.valueSat;
    if (coin.height === null && !coin.isTrusted) balances.pendingSat += utxo.valueSat;
    const previousUtxo = previousByOutpoint.get(utxo.outpoint);
    return previousUtxo && isSameUtxo(utxo, previousUtxo) ? previousUtxo : utxo;
  });
  const isUnchanged =
    utxos.length === previousUtxos.length &&
    utxos.every((utxo, index) => utxo === previousUtxos[index]);
  return { ...balances, utxos: isUnchanged ? previousUtxos : utxos };
}

function createUtxo(coin, tipHeight, { tags, frozen }) {
  // The coin's block can be newer than the tip that was read before it.
  const confirmations = coin.height === null ? 0 : Math.max(1, tipHeight - coin.height + 1);
  return {
    outpoint: coin.outpoint,
    txid: coin.txid,
    vout: coin.vout,
    valueSat: coin.valueSat,
    confirmations,
    height: coin.height,
    address: coin.owner.address,
    script: coin.owner.script,
    addressType: coin.owner.addressType,
    tags,
    frozen,
    isChange: coin.isTrusted && coin.owner.isChange,
    isLocked: coin.isHeld || (coin.isCoinbase && confirmations < COINBASE_MATURITY),
  };
}

function isSameUtxo(first, second) {
  return (
    first.confirmations === second.confirmations &&
    first.height === second.height &&
    first.tags === second.tags &&
    first.frozen === second.frozen &&
    first.isChange === second.isChange &&
    first.isLocked === second.isLocked
  );
}
