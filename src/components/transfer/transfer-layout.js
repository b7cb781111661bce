import { useGlobalSearchParams } from 'expo-router';
import { createContext, useCallback, useContext, useState } from 'react';

import { selectDefaultPeer } from '../../core/lightning/transfer-quote.js';
import { MIN_FEE_RATE_SAT_VB } from '../../core/onchain/fees.js';
import { useRuntime, useServices } from '../../providers/application.js';
import { ModalStack } from '../common/modal-stack.js';
import { useFeeChoice } from '../fees/use-fee-choice.js';
import { useSpending } from '../spending/use-spending.js';
import { useTransferResult } from './use-transfer-result.js';

const TransferDraftContext = createContext(null);

/** What the user has chosen so far, and `limits`, which is null until it is first computed. */
export function useTransferDraft() {
  return useContext(TransferDraftContext);
}

export function TransferLayout() {
  const { lightning } = useRuntime();
  const { lightningPeers } = useServices();
  const channels = useSpending((state) => state.channels);
  const requestedAmount = useGlobalSearchParams().amountSat;
  const [amount, setAmount] = useState(() => ({ amountSat: parseAmount(requestedAmount) }));
  const [chosenPeer, setPeer] = useState(null);
  const feeChoice = useFeeChoice();

  const feeRateSatVb = feeChoice.feeRateSatVb ?? MIN_FEE_RATE_SAT_VB;
  const { lastValue: limits, error: limitsError } = useTransferResult(
    useCallback(() => lightning.getTransferLimits({ feeRateSatVb }), [lightning, feeRateSatVb]),
  );
  const maxSat = limits?.maxSat ?? 0;

  const draft = {
    limits,
    limitsError,
    feeChoice,
    peer: chosenPeer ?? selectDefaultPeer({ bundledPeers: lightningPeers, channels, maxSat }),
    setPeer,
    // Max follows the fee rate.
    amountSat: amount.isMax ? maxSat : amount.amountSat,
    setAmountSat: (amountSat) => setAmount({ amountSat }),
    selectMax: () => setAmount({ isMax: true }),
  };
  return (
    <TransferDraftContext value={draft}>
      <ModalStack />
    </TransferDraftContext>
  );
}

function parseAmount(text) {
  return /^\d{1,7}$/.test(text) ? Number(text) : 0;
}
