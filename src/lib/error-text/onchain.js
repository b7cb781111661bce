const NOT_SENT = 'Nothing was sent.';

const BOOST_UNAVAILABLE_MESSAGES = {
  notPending: 'It is no longer waiting for a block.',
  noOutput: 'It left you no unspent coin to pay a higher fee from.',
  frozen: 'Its coin is frozen. Unfreeze the coin to boost it.',
  atMaximum: 'It already pays the highest fee rate that Holdfast allows.',
  tooManyRelatives: 'Too many other pending payments are linked to it.',
};

export const onchainErrorText = {
  ADDRESS_INVALID: {
    title: 'Invalid address',
    message: 'A character is wrong or missing. Copy it again, from start to end.',
  },
  ADDRESS_WRONG_NETWORK: ({ addressNetwork }) => ({
    title: 'Address for another network',
    message:
      addressNetwork === 'mainnet'
        ? 'This address is for real bitcoin, and this wallet holds test coins.'
        : 'This address is for a test network. Ask for a regular bitcoin address.',
  }),
  AMOUNT_BELOW_DUST: ({ minAmountSat }, { formatSats }) => ({
    title: 'Amount too small',
    message: `The minimum on-chain is ${formatSats(minAmountSat)}.`,
  }),
  FEE_RATE_OUT_OF_RANGE: ({ feeRateSatVb, minFeeRateSatVb, maxFeeRateSatVb }, format) =>
    feeRateSatVb > maxFeeRateSatVb
      ? {
          title: 'Fee too high',
          message: `The maximum is ${format.formatFeeRate(maxFeeRateSatVb)}`,
        }
      : {
          title: 'Fee too low',
          message: `The minimum is ${format.formatFeeRate(minFeeRateSatVb)}`,
        },
  INSUFFICIENT_FUNDS: ({ availableSat, requiredSat, ineligibleSat }, { formatSats }) => ({
    title: 'Not enough funds for amount plus fee',
    message:
      `You are ${formatSats(requiredSat - availableSat)} short.` +
      (ineligibleSat > 0
        ? ` Another ${formatSats(ineligibleSat)} is frozen, pending or can’t be used for this.`
        : ''),
  }),
  COIN_FROZEN: { title: 'A coin is frozen', message: 'Unfreeze it, or choose other coins.' },
  COIN_UNAVAILABLE: {
    title: 'A coin is not available',
    message: 'It was spent or set aside for another payment. Choose your coins again.',
  },
  COIN_REQUIRED: ({ valueSat }, { formatSats }) => ({
    title: `Include your coin of ${formatSats(valueSat)}`,
    message:
      'An earlier attempt to pay this address could still go through. With that coin included, you can’t pay twice.',
  }),
  TRANSACTION_TOO_LARGE: {
    title: 'Too many coins for one payment',
    message: 'Choose fewer coins, or send the amount in several payments.',
  },
  PLAN_STALE: {
    title: 'Your coins have changed',
    message: `${NOT_SENT} Review the payment again.`,
  },
  INPUT_UNVERIFIED: {
    title: 'A coin could not be verified',
    message: `${NOT_SENT} Its stored amount differs from the payment that it came from.`,
  },
  SIGNATURE_INVALID: {
    title: 'The signature is not valid',
    message: `${NOT_SENT} What was signed is not the payment that you reviewed.`,
  },
  SIGNER_MISMATCH: {
    title: 'The keys do not match this wallet',
    message: `${NOT_SENT} Keep your 12 words: they hold your bitcoin.`,
  },
  BROADCAST_UNCONFIRMED: {
    title: 'Your payment may have been sent',
    message:
      'The server did not answer. Holdfast keeps sending this same payment, so don’t start a new one.',
  },
  BOOST_UNAVAILABLE: ({ reason }) => ({
    title: 'This payment can’t be boosted',
    message: BOOST_UNAVAILABLE_MESSAGES[reason],
  }),
  BOOST_NEEDS_AMOUNT_REDUCTION: ({ reductionSat }, { formatSats }) => ({
    title: 'No coin can pay the higher fee',
    message: `The recipient would get ${formatSats(reductionSat)} less.`,
  }),
  TRANSACTION_MALFORMED: {
    title: 'The server sent faulty data',
    message: 'Try again, or choose another server in Settings.',
  },
  SYNC_FAILED: {
    title: 'Could not update the wallet',
    message: 'Your bitcoin is not affected. Try again in a moment.',
  },
};
