import { SNAPSHOT_TIME_MS, WIDGET_SNAPSHOT } from '../../dev/fixtures/widget-snapshot.js';
import { getWidgetContent } from './widget-content.js';

const HOUR_MS = 60 * 60 * 1000;

function getContentAfter(ageMs, snapshot = WIDGET_SNAPSHOT) {
  return getWidgetContent(snapshot, { locale: 'en-GB', nowMs: SNAPSHOT_TIME_MS + ageMs });
}

test('the balance shows its fiat value and its time', () => {
  expect(getContentAfter(0).balance).toMatchObject({
    value: '1,284,650',
    caption: 'US$1,220.42 · Today, 9:35',
  });
});

test('a day later the price is a dash and the time says so', () => {
  expect(getContentAfter(24 * HOUR_MS).balance.caption).toBe('— · Yesterday, 9:35');
});

test('old fees give no advice', () => {
  expect(getContentAfter(3 * HOUR_MS).fees.advice).toBe('Out of date');
});

test('a balance that was never synced is not shown as zero', () => {
  const balance = { ...WIDGET_SNAPSHOT.balance, totalSat: 0, updatedAtMs: null };
  expect(getContentAfter(0, { balance, fees: null }).balance.value).toBe('—');
});
