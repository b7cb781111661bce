import { TEST_PIN } from '../../dev/fixtures/credentials.js';

const ACTION_TIMEOUT_MS = 60_000;
/** The first load waits for Metro to bundle the whole app. */
const LOAD_TIMEOUT_MS = 600_000;
const LOCAL_URL = /^(\w+:\/\/(localhost|127\.0\.0\.1)[:/]|blob:|data:|about:)/;

/** What a user can do in one region of the page, by accessible names. */
function createRegionDriver(region) {
  const findVisible = (locator) => locator.filter({ visible: true }).last();
  const getControl = (name, role = 'button') =>
    findVisible(region.getByRole(role, { name, exact: true }));
  const press = (name, role) => getControl(name, role).click();

  async function pressKeys(keys) {
    for (const key of keys) await press(key);
  }

  async function enterPin() {
    await findVisible(region.getByLabel(/^0 of \d digits entered$/)).waitFor();
    await pressKeys(TEST_PIN);
  }

  return {
    region,
    getControl,
    press,
    pressKeys,
    enterPin,
    fill: (label, text) => findVisible(region.getByLabel(label, { exact: true })).fill(text),
    waitForText: (text) => findVisible(region.getByText(text)).waitFor(),
    waitForLabel: (label) => findVisible(region.getByLabel(label, { exact: true })).waitFor(),
  };
}

/**
 * Opens the dev entry in a new browser profile. `app` and `panel` drive the app and the control
 * panel. `problems` collects uncaught errors, bundling errors and requests that would leave this computer.
 */
export async function openDevEntry({ browser, webUrl }) {
  const context = await browser.newContext({
    locale: 'en-US',
    viewport: { width: 1000, height: 900 },
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const problems = [];
  await context.route(
    (url) => !LOCAL_URL.test(url.href),
    (route) => {
      problems.push(`request to ${route.request().url()}`);
      return route.abort();
    },
  );
  const page = await context.newPage();
  page.on('pageerror', (error) => problems.push(error.stack));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  page.on('response', async (response) => {
    if (response.status() === 500)
      problems.push(`HTTP 500 from ${response.url()}: ${await response.text()}`);
  });
  await page.goto(webUrl);
  await page
    .getByRole('main')
    .waitFor()
    .catch((cause) => {
      throw new Error(`the dev entry did not render: ${problems.join('\n')}`, { cause });
    });

  return {
    page,
    problems,
    app: createRegionDriver(page.getByRole('main')),
    panel: createRegionDriver(page.getByRole('complementary', { name: 'Control panel' })),
  };
}
