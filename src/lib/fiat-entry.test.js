import { appendFiatKey } from './fiat-entry.js';

test.each([
  ['a digit replaces the leading zero', '0', '7', '7'],
  ['a separator keeps the leading zero', '0', '.', '0.'],
  ['a second separator is ignored', '7.4', '.', '7.4'],
  ['a third decimal is ignored', '7.45', '1', '7.45'],
])('%s', (_, text, key, expected) => {
  expect(appendFiatKey(text, key)).toBe(expected);
});
