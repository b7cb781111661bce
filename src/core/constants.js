export const SAT_PER_BTC = 100_000_000;
export const MAX_AMOUNT_SAT = 21_000_000 * SAT_PER_BTC;

export const ADDRESS_TYPES = ['p2pkh', 'p2sh-p2wpkh', 'p2wpkh', 'p2tr'];
export const AUTOPILOT_STRATEGIES = ['smallest', 'largest', 'fifo', 'lifo', 'consolidate'];

/** The currencies that a mempool server prices in its default configuration. */
export const FIAT_CODES = ['USD', 'EUR', 'GBP', 'CAD', 'CHF', 'AUD', 'JPY'];

/** The id of the wallet whose keys are on the phone. */
export const HOT_WALLET_ID = 'hot';
