import { createFormatter, formatDuration } from './format.js';

const clock = { now: () => new Date(2027, 0, 11, 0, 30).getTime() };
const formatter = createFormatter({ locale: 'en-US', clock });

test('numbers follow the locale', () => {
  const german = createFormatter({ locale: 'de-DE', clock });
  expect([german.formatSats(1_284_650), german.formatFeeRate(2.5)]).toEqual([
    '1.284.650 sats',
    '2,5 sat/vB',
  ]);
});

test('the largest amount keeps every digit', () => {
  expect(formatter.formatNumber(2_099_999_999_999_999)).toBe('2,099,999,999,999,999');
});

test('a day ends at local midnight', () => {
  expect(formatter.formatDay(new Date(2027, 0, 10, 23, 59))).toBe('Yesterday');
});

test('a date of another year shows the year', () => {
  expect(formatter.formatDay(new Date(2026, 11, 24))).toBe('Dec 24, 2026');
});

test.each([
  [45_000, '45 s'],
  [20 * 60_000, '20 min'],
  [2 * 3_600_000, '2 h'],
  [14 * 86_400_000, '14 days'],
])('%d ms read "%s"', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});
