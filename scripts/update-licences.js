// Writes the list behind Settings → About → Licences from the installed production dependencies.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/licences.json';
const COPYRIGHT_PATTERN = /^\s*(Copyright (?:\(c\)|©|\d{4}).*)$/im;

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

function readLicence(name) {
  const directory = `node_modules/${name}`;
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
  const text = fileName ? readFileSync(`${directory}/${fileName}`, 'utf8') : '';
  return {
    name,
    licence: readJson(`${directory}/package.json`).license,
    copyright: COPYRIGHT_PATTERN.exec(text)?.[1].trim() ?? null,
  };
}

const licences = Object.keys(readJson('package.json').dependencies).map(readLicence);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
