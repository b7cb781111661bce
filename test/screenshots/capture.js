// `npm run screenshots -- [FEATURE [SCENARIO...]]` runs the scenarios of scenarios/FEATURE.js and
// writes screenshots/FEATURE/. A scenario is an exported async function of the phone.
// HOLDFAST_APP_URL names a running `npm run dev` to use instead of starting one.
import assert from 'node:assert/strict';
import { mkdirSync, readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { basename } from 'node:path';

import { mapConcurrently } from '../../src/core/chain/map-concurrently.js';
import { launchBrowser } from '../support/browser.js';
import { serveDevEntry } from '../support/dev-entry.js';
import { openPhone } from './phone.js';

const scenarioDirectory = new URL('scenarios/', import.meta.url);
const [selectedFeature, ...selectedNames] = process.argv.slice(2);
const features = selectedFeature
  ? [selectedFeature]
  : readdirSync(scenarioDirectory).map((fileName) => basename(fileName, '.js'));
const scenarios = (await Promise.all(features.map(loadScenarios))).flat();

const environment = process.env.HOLDFAST_APP_URL ? null : await serveDevEntry();
const appUrl = process.env.HOLDFAST_APP_URL ?? environment.webUrl;
const browser = await launchBrowser();
try {
  await mapConcurrently(scenarios, availableParallelism(), runScenario);
} finally {
  await Promise.all([browser.close(), environment?.stop()]);
}

async function loadScenarios(feature) {
  const scenariosByName = await import(new URL(`${feature}.js`, scenarioDirectory));
  return Object.entries(scenariosByName)
    .filter(([name]) => selectedNames.length === 0 || selectedNames.includes(name))
    .map(([name, scenario]) => ({ feature, name, scenario }));
}

async function runScenario({ feature, name, scenario }) {
  mkdirSync(`screenshots/${feature}`, { recursive: true });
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
