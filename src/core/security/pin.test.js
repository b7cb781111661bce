import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createFakeClock } from '../../../dev/fakes/clock.js';
import { createFakeSecureStore } from '../../../dev/fakes/secure-store.js';
import { TEST_PIN, WRONG_PIN } from '../../../dev/fixtures/credentials.js';
import { createPinGuard } from './pin.js';
import { createSecureItems } from './secure-items.js';

const DAY_MS = 86_400_000;
const UPTIME_MS = 500_000;

async function setUpPin() {
  const secureStore = createFakeSecureStore();
  // A clock that only the test moves makes the durations exact.
  const runningClock = createFakeClock();
  let monotonicMs = UPTIME_MS;
  const clock = { ...runningClock, getMonotonicMs: () => monotonicMs };
  const item = createSecureItems(secureStore).pin;

  async function restart() {
    const restartedPin = createPinGuard({ item, clock });
    await restartedPin.load();
    return restartedPin;
  }

  /** Restarts the phone, and launches the app `uptimeMs` later. */
  function reboot(uptimeMs) {
    monotonicMs = uptimeMs;
    return restart();
  }

  function advance(durationMs) {
    monotonicMs += durationMs;
    runningClock.advance(durationMs);
  }

  const pin = await restart();
  await pin.replace(TEST_PIN);
  return { pin, item, secureStore, clock, restart, reboot, advance };
}

async function enterWrongPins(pin, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await assert.rejects(pin.verify(WRONG_PIN));
  }
}

for (const invalidPin of ['123', '1234567', '12a4', '1234\n', '١٢٣٤', 1234]) {
  test(`refuses to store the PIN ${JSON.stringify(invalidPin)}`, async () => {
    const { pin } = await setUpPin();
    await assert.rejects(pin.replace(invalidPin), { code: 'PIN_FORMAT_INVALID' });
  });
}

test('accepts a 4-digit PIN with a leading zero', async () => {
  const { pin } = await setUpPin();
  await pin.replace('0123');
  await assert.doesNotReject(pin.verify('0123'));
});

test('storing one PIN twice gives two hashes', async () => {
  const { pin, item } = await setUpPin();
  const first = await item.read();
  await pin.replace(TEST_PIN);
  assert.notEqual((await item.read()).pinHash, first.pinHash);
});

test('a wrong PIN reports the attempts that remain', async () => {
  const { pin } = await setUpPin();
  await assert.rejects(pin.verify(WRONG_PIN), {
    code: 'PIN_INCORRECT',
    details: { remainingAttemptCount: 4 },
  });
});

test('the right PIN on the fifth attempt starts no lockout and resets the counter', async () => {
  const { pin } = await setUpPin();
  await enterWrongPins(pin, 4);
  await pin.verify(TEST_PIN);
  await assert.rejects(pin.verify(WRONG_PIN), { details: { remainingAttemptCount: 4 } });
});

test('each five wrong PINs start a lockout of twice the length, from 60 s', async () => {
  const { pin, advance } = await setUpPin();
  for (const expectedMs of [60_000, 120_000, 240_000]) {
    await enterWrongPins(pin, 5);
    assert.equal(pin.getLockoutRemainingMs(), expectedMs);
    advance(expectedMs);
  }
});

test('a lockout refuses the right PIN until it ends', async () => {
  const { pin, advance } = await setUpPin();
  await enterWrongPins(pin, 5);
  advance(59_999);
  await assert.rejects(pin.verify(TEST_PIN), { code: 'PIN_LOCKED_OUT' });
  advance(1);
  await assert.doesNotReject(pin.verify(TEST_PIN));
});

test('the counter survives a restart', async () => {
  const { pin, restart } = await setUpPin();
  await enterWrongPins(pin, 4);
  await assert.rejects((await restart()).verify(WRONG_PIN), { code: 'PIN_LOCKED_OUT' });
});

test('setting the clock forward and restarting does not shorten a lockout', async () => {
  const { pin, clock, restart } = await setUpPin();
  await enterWrongPins(pin, 5);
  clock.setWallTime(clock.now() + DAY_MS);
  assert.equal((await restart()).getLockoutRemainingMs(), 60_000);
});

test('time with the app closed counts towards a lockout', async () => {
  const { pin, advance, restart } = await setUpPin();
  await enterWrongPins(pin, 5);
  advance(45_000);
  assert.equal((await restart()).getLockoutRemainingMs(), 15_000);
});

test('a reboot shortens a lockout only by the time since the boot', async () => {
  const { pin, reboot } = await setUpPin();
  await enterWrongPins(pin, 5);
  assert.equal((await reboot(20_000)).getLockoutRemainingMs(), 40_000);
});

test('a reboot continues a lockout from its saved progress', async () => {
  const { pin, advance, reboot } = await setUpPin();
  await enterWrongPins(pin, 5);
  advance(45_000);
  await pin.saveLockoutProgress();
  assert.equal((await reboot(0)).getLockoutRemainingMs(), 15_000);
});

test('saved progress is not counted twice', async () => {
  const { pin, advance, restart } = await setUpPin();
  await enterWrongPins(pin, 5);
  advance(20_000);
  await pin.saveLockoutProgress();
  assert.equal((await restart()).getLockoutRemainingMs(), 40_000);
});

test('concurrent attempts are all counted', async () => {
  const { pin } = await setUpPin();
  const attempts = [...Array(5).fill(WRONG_PIN), TEST_PIN].map((value) => pin.verify(value));
  const results = await Promise.allSettled(attempts);
  assert.equal(results.at(-1).reason.code, 'PIN_LOCKED_OUT');
});

test('a PIN is not checked when the attempt cannot be counted', async () => {
  const { pin, secureStore } = await setUpPin();
  secureStore.setItem = () => Promise.reject(new Error('disk full'));
  await assert.rejects(pin.verify(WRONG_PIN), { code: 'SECURE_STORAGE_UNAVAILABLE' });
});
