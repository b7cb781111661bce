import { canForceClose } from './channel-status.js';

const agreedClose = { state: 'closing', closeReason: 'cooperative', closingTxid: 'ab'.repeat(32) };

test('an agreed close that never reaches Savings can be forced', () => {
  expect(canForceClose({ ...agreedClose, closingSat: 50_000 })).toBe(true);
});

test('an agreed close that Savings has seen cannot be forced', () => {
  expect(canForceClose({ ...agreedClose, closingSat: 0 })).toBe(false);
});
