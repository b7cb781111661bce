import { createMerchantSource } from './merchant-source.js';

const FILE_PATH = '../../generated/merchants.json';

beforeEach(() => jest.resetModules());

test('evaluates the bundled file only on load', async () => {
  const evaluateFile = jest.fn(() => ({ version: 1 }));
  jest.doMock(FILE_PATH, evaluateFile, { virtual: true });
  const source = createMerchantSource();
  expect(evaluateFile).not.toHaveBeenCalled();
  expect(await source.load()).toEqual({ version: 1 });
});

test('a build without the file has no merchants', async () => {
  const throwMissingModule = () => {
    throw new Error('Cannot find module');
  };
  jest.doMock(FILE_PATH, throwMissingModule, { virtual: true });
  expect(await createMerchantSource().load()).toBeNull();
});
