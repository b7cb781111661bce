// Runs every *.test.js below the directories given as arguments with Node's test runner, whose
// own handling of directories differs between Node 20 and 22. Options are passed on to it.
import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';

const commandArguments = process.argv.slice(2);
const options = commandArguments.filter((argument) => argument.startsWith('--'));
const directories = commandArguments.filter((argument) => !argument.startsWith('--'));

const testFiles = directories.flatMap((directory) =>
  readdirSync(directory, { recursive: true })
    .filter((path) => path.endsWith('.test.js'))
    .map((path) => join(directory, path)),
);

const defaultOptions = ['--test-reporter=spec', `--test-concurrency=${availableParallelism()}`];
const { status } = spawnSync(
  process.execPath,
  ['--test', ...defaultOptions, ...options, ...testFiles],
  { stdio: 'inherit' },
);
process.exit(status ?? 1);
