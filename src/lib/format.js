const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const MINUS_SIGN = '−';

/** Number, currency and date formatting in one locale, such as 'de-DE'. */
export function createFormatter({ locale, clock }) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayFormat = new Intl.DateTimeFormat(locale, { day: 'numeric', month: 'long' });
  const dateFormat = new Intl.DateTimeFormat(locale, { dateStyle: 'medium' });

  const formatNumber = (value) => numberFormat.format(value);
  const formatTime = (time) => timeFormat.format(new Date(time));

  function formatDay(time) {
    const date = new Date(time);
    const today = new Date(clock.now());
    const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
    if (date.toDateString() === today.toDateString()) return 'Today';
    if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
    return (date.getFullYear() === today.getFullYear() ? dayFormat : dateFormat).format(date);
  }

  function formatAge(time) {
    const ageMs = clock.now() - new Date(time).getTime();
    return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
  }

  return {
    decimalSeparator: formatNumber(1.5).charAt(1),
    formatNumber,
    formatSats: (amountSat) => `${formatNumber(amountSat)} ${amountSat === 1 ? 'sat' : 'sats'}`,
    formatSignedAmount: (amountSat, direction) =>
      (direction === 'in' ? '+' : MINUS_SIGN) + formatNumber(amountSat),
    formatFeeRate: (feeRateSatVb) => `${formatNumber(feeRateSatVb)} sat/vB`,
    formatCount: (count, noun) => `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`,
    formatTime,
    formatDay,
    formatDateTime: (time) => `${formatDay(time)}, ${formatTime(time)}`,
    formatAge,
  };
}

/** A duration in its largest unit, such as '45 s', '20 min', '2 h' or '14 days'. */
export function formatDuration(durationMs) {
  if (durationMs < MINUTE_MS) return `${Math.ceil(durationMs / 1000)} s`;
  if (durationMs < HOUR_MS) return `${Math.floor(durationMs / MINUTE_MS)} min`;
  if (durationMs < 2 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.round(durationMs / DAY_MS)} days`;
}

/** Abbreviates a txid, payment hash or node id as '9f3a…c21e'. */
export function abbreviateId(id) {
  return `${id.slice(0, 4)}…${id.slice(-4)}`;
}
