// `npm run screenshots -- [FEATURE [SCENARIO...]]` runs the scenarios of scenarios/FEATURE.js and
// writes screenshots/FEATURE/. A scenario is an exported async function of the phone.
import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import { basename } from 'node:path';

import { launchBrowser } from '../support/browser.js';
import { serveDevEntry } from '../support/web-build.js';
import { openPhone } from './phone.js';

const scenarioDirectory = new URL('scenarios/', import.meta.url);
const [selectedFeature, ...selectedScenarios] = process.argv.slice(2);
const features = selectedFeature
  ? [selectedFeature]
  : readdirSync(scenarioDirectory).map((fileName) => basename(fileName, '.js'));

const { appUrl, close: closeServer } = await serveDevEntry();
const browser = await launchBrowser();

for (const feature of features) {
  const scenarios = await import(new URL(`${feature}.js`, scenarioDirectory));
  mkdirSync(`screenshots/${feature}`, { recursive: true });
  for (const [name, scenario] of Object.entries(scenarios)) {
    if (selectedScenarios.length === 0 || selectedScenarios.includes(name)) {
      await runScenario(feature, name, scenario);
    }
  }
}

await browser.close();
closeServer();

async function runScenario(feature, name, scenario) {
  const getOutputPath = (fileName) => `screenshots/${feature}/${fileName}.png`;
  const phone = await openPhone({ browser, appUrl, locale: scenario.locale, getOutputPath });
  try {
    await scenario(phone);
    if (phone.pageErrors.length > 0) throw phone.pageErrors[0];
    assert.ok(phone.accessibilityProblems.length === 0, phone.accessibilityProblems.join('\n'));
    console.log(`captured ${feature} ${name}`);
  } catch (error) {
    process.exitCode = 1;
    console.error(`FAILED ${feature} ${name}:`, error.message, phone.pageErrors);
    await phone.page.screenshot({ path: getOutputPath(`FAILED-${name}`) });
  }
  await phone.page.close();
}
