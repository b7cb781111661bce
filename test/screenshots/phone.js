import { TEST_PIN } from '../../dev/fixtures/credentials.js';
import { listAccessibilityProblems, scaleText } from './page-checks.js';

const ACTION_TIMEOUT_MS = 30_000;
const LOAD_TIMEOUT_MS = 300_000;
const SETTLE_DELAY_MS = 300;
const COLOR_SCHEMES = ['dark', 'light'];
const DEVICES = [
  { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
];

/** Opens the sandbox in a page of its own and returns what a scenario drives it with. */
export async function openPhone({ browser, appUrl, locale = 'en-US', getOutputPath }) {
  const page = await browser.newPage({ locale, deviceScaleFactor: 2, reducedMotion: 'reduce' });
  const devToolsSession = await page.context().newCDPSession(page);
  const pageErrors = [];
  const accessibilityProblems = [];
  page.on('pageerror', (error) => pageErrors.push(error));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  async function emulateDevice({ width, height, insets }) {
    await page.setViewportSize({ width, height });
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  /** Runs `action(holdfast, argument)` in the page; dev/sandbox-entry.js defines `holdfast`. */
  function run(action, argument) {
    return page.evaluate(`(${action})(globalThis.holdfast, ${JSON.stringify(argument)})`);
  }

  /** Waits until a visible element has this text. */
  function waitForText(text) {
    return page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Presses the visible control with this accessible name (exact, or a regular expression). */
  function press(name, role = 'button') {
    return page.getByRole(role, { name, exact: true }).last().click();
  }

  async function saveScreenshot(fileName) {
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(resolve)));
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: getOutputPath(fileName) });
  }

  /** Saves the current screen for each device and appearance, and once with 200% text. */
  async function capture(name) {
    for (const device of DEVICES) {
      await emulateDevice(device);
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        await saveScreenshot(`${name}.${device.width}-${colorScheme}`);
      }
      for (const problem of await page.evaluate(listAccessibilityProblems)) {
        accessibilityProblems.push(`${name} at ${device.width}: ${problem}`);
      }
    }
    const restoreText = await page.evaluateHandle(scaleText, 2);
    await saveScreenshot(`${name}.large-text`);
    await restoreText.evaluate((restore) => restore());
  }

  /** `options` are those of the `setUpWallet` fixture. Ends on Home. */
  async function setUpWallet(options = {}) {
    await run(async (holdfast, walletOptions) => {
      await holdfast.fixtures.setUpWallet(holdfast, walletOptions);
    }, options);
    await page.getByRole('tab', { name: 'Home' }).waitFor();
  }

  async function pressKeys(keys) {
    for (const key of keys) await press(key);
  }

  // Holds the bundler's sockets, so that a saved file does not reload the page.
  await page.routeWebSocket(/./, () => {});
  await emulateDevice(DEVICES.at(-1));
  await page.goto(`${appUrl}/?sandbox`, { timeout: LOAD_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Create wallet' }).waitFor({ timeout: LOAD_TIMEOUT_MS });

  return {
    page,
    pageErrors,
    accessibilityProblems,
    run,
    waitForText,
    press,
    pressKeys,
    enterPin: (pin = TEST_PIN) => pressKeys(pin),
    fill: (name, text) => page.getByLabel(name, { exact: true }).last().fill(text),
    navigate: (href) => run((holdfast, target) => holdfast.router.push(target), href),
    setUpWallet,
    capture,
  };
}
