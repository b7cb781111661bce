const FIAT_PER_BTC = {
  USD: 95_000,
  EUR: 88_000,
  GBP: 75_000,
  CAD: 131_000,
  CHF: 83_000,
  AUD: 146_000,
  JPY: 14_500_000,
};

export function createFakePriceClient({ clock }) {
  let ageMs = 0;
  return {
    getPrices: async () => ({ updatedAtMs: clock.now() - ageMs, fiatPerBtc: FIAT_PER_BTC }),
    setAge(durationMs) {
      ageMs = durationMs;
    },
  };
}
