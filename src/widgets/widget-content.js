import { convertSatToFiat } from '../core/amounts.js';
import { getFreshPrice, MAX_PRICE_AGE_MS } from '../core/prices/price-client.js';
import { createFormatter } from '../lib/format.js';

const MAX_ADVICE_AGE_MS = 2 * 60 * 60 * 1000;
const MIN_BAR_FRACTION = 0.08;

const NO_WALLET_CONTENT = {
  balance: { title: 'Balance', value: '—', unit: '', caption: 'Open Holdfast to start' },
  fees: { title: 'Fees now', value: '—', unit: '', caption: 'Open Holdfast to start' },
};

/**
 * What the two widgets show at `nowMs`, for both platforms and the preview in Settings. Each is
 * `{ title, value, unit, caption }`; fees can add `advice`, `adviceColor` and `barFractions`.
 * No value is null, because iOS stores the content in a property list.
 */
export function getWidgetContent(snapshot, { locale, nowMs }) {
  if (!snapshot) return NO_WALLET_CONTENT;
  const context = { locale, nowMs, ...createFormatter({ locale, clock: { now: () => nowMs } }) };
  return {
    balance: getBalanceContent(snapshot.balance, context),
    fees: getFeesContent(snapshot.fees, context),
  };
}

/** The later times at which the content of `snapshot` changes with no new data, in order. */
export function listContentChangeTimes(snapshot, nowMs) {
  const today = new Date(nowMs);
  const getMidnightMs = (dayCount) =>
    new Date(today.getFullYear(), today.getMonth(), today.getDate() + dayCount).getTime();
  const times = [getMidnightMs(1), getMidnightMs(2)];
  if (snapshot?.fees) times.push(snapshot.fees.updatedAtMs + MAX_ADVICE_AGE_MS + 1);
  if (snapshot?.balance?.prices) {
    times.push(snapshot.balance.prices.updatedAtMs + MAX_PRICE_AGE_MS + 1);
  }
  return times.filter((timeMs) => timeMs > nowMs).sort((first, second) => first - second);
}

function getBalanceContent(balance, { locale, nowMs, formatNumber, formatDateTime }) {
  const { title } = NO_WALLET_CONTENT.balance;
  if (!balance) return { title, value: '••••', unit: '', caption: 'Hidden' };
  const { totalSat, updatedAtMs, fiatCode, prices } = balance;
  if (!updatedAtMs) return { title, value: '—', unit: '', caption: 'Not updated yet' };

  const fiatPerBtc = getFreshPrice(prices, fiatCode, nowMs);
  const currencyFormat = new Intl.NumberFormat(locale, { style: 'currency', currency: fiatCode });
  const fiatText = fiatPerBtc ? currencyFormat.format(convertSatToFiat(totalSat, fiatPerBtc)) : '—';
  const caption = `${fiatText} · ${formatDateTime(updatedAtMs)}`;
  return { title, value: formatNumber(totalSat), unit: 'sats', caption };
}

function getFeesContent(fees, { nowMs, formatNumber, formatDateTime }) {
  if (!fees) return { ...NO_WALLET_CONTENT.fees, caption: 'Not updated yet' };
  const maxRate = Math.max(...fees.intervalRates);
  return {
    title: NO_WALLET_CONTENT.fees.title,
    value: formatNumber(fees.feeRateSatVb),
    unit: 'sat/vB',
    caption: formatDateTime(fees.updatedAtMs),
    barFractions: fees.intervalRates.map((rate) => Math.max(rate / maxRate, MIN_BAR_FRACTION)),
    ...getAdvice(fees, nowMs),
  };
}

function getAdvice({ isGoodTime, updatedAtMs }, nowMs) {
  if (nowMs - updatedAtMs > MAX_ADVICE_AGE_MS)
    return { advice: 'Out of date', adviceColor: 'muted' };
  return isGoodTime
    ? { advice: 'Good time to send', adviceColor: 'incoming' }
    : { advice: 'Wait if you can', adviceColor: 'onchain' };
}

/** The widget's content as one sentence, for screen readers. */
export function describeWidgetContent({ title, value, unit, advice, caption }) {
  return [title, `${value} ${unit}`.trim(), advice, caption].filter(Boolean).join(', ');
}
