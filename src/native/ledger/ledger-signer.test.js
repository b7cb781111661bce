import { secp256k1 } from '@noble/curves/secp256k1.js';
import { p2wpkh, Transaction } from '@scure/btc-signer';
import { PermissionsAndroid, Platform } from 'react-native';

import { createFakeBleManager } from '../../../dev/fakes/ble-plx.js';
import { createDeviceKeys } from '../../../dev/fakes/hardware-keys.js';
import { DEVICE_MNEMONIC } from '../../../dev/fixtures/credentials.js';
import { waitUntil } from '../../../dev/wait-until.js';
import { createLedgerSigner } from './ledger-signer.js';

// Only the radio is replaced: Ledger's transport, RxJS and the Bitcoin client are the real ones.
const mockBluetooth = createFakeBleManager();
jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: function BleManager() {
    return mockBluetooth.manager;
  },
}));

const { peripheral } = mockBluetooth;
const GET_VERSION_APDU = 'b001000000';
const GET_FINGERPRINT_APDU = 'e105000100';
const SIGN_PSBT_PREFIX = 'e104';

const keys = createDeviceKeys({ mnemonic: DEVICE_MNEMONIC, passphrase: '', network: 'mainnet' });
const policy = {
  descriptorTemplate: 'wpkh(@0/**)',
  keys: [`[${keys.fingerprint}/84'/0'/0']${keys.getXpub("m/84'/0'/0'")}`],
};
const signer = createLedgerSigner();
const { signal } = new AbortController();

function encodeVersionResponse(name, version) {
  const encodeText = (text) => Buffer.from([text.length, ...Buffer.from(text)]).toString('hex');
  return `01${encodeText(name)}${encodeText(version)}01009000`;
}

/** The device runs the Bitcoin app, and answers every other request with `answerApdu`. */
function runBitcoinApp(answerApdu) {
  peripheral.answerApdu = (apdu) =>
    apdu === GET_VERSION_APDU ? encodeVersionResponse('Bitcoin', '2.4.1') : answerApdu(apdu);
}

function openSession(options) {
  const deviceId = mockBluetooth.device.id;
  return signer.openSession({ deviceId, network: 'mainnet', signal, ...options });
}

function createBleError(errorCode, fields = {}) {
  const { BleError } = jest.requireActual('react-native-ble-plx');
  const { BleErrorCodeMessage } = jest.requireActual('react-native-ble-plx/src/BleError');
  return new BleError({ errorCode, deviceID: 'device', ...fields }, BleErrorCodeMessage);
}

/** Starts a signing that the device never answers. `signing` is the pending promise. */
async function startSigning() {
  let isAwaitingApproval = false;
  runBitcoinApp((apdu) => {
    isAwaitingApproval = apdu.startsWith(SIGN_PSBT_PREFIX);
    return null;
  });
  const { script } = p2wpkh(secp256k1.Point.BASE.toBytes());
  const transaction = new Transaction();
  transaction.addInput({ txid: '11'.repeat(32), index: 0, witnessUtxo: { script, amount: 9000n } });
  transaction.addOutput({ script, amount: 8000n });
  const session = await openSession();
  const signing = session.signPsbt({ policy, psbt: transaction.toPSBT() });
  await waitUntil(() => isAwaitingApproval);
  return { session, signing };
}

afterEach(() => {
  mockBluetooth.dropLink();
  mockBluetooth.reset();
  jest.restoreAllMocks();
});

describe('requestAccess', () => {
  function answerPermissions(result) {
    return jest
      .spyOn(PermissionsAndroid, 'requestMultiple')
      .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])));
  }

  function runOnAndroid(apiLevel) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  test.each([
    ['PoweredOff', 'BLUETOOTH_OFF'],
    ['Unauthorized', 'BLUETOOTH_PERMISSION_DENIED'],
    ['Unsupported', 'BLUETOOTH_UNAVAILABLE'],
  ])('radio state %s rejects with %s', async (radioState, code) => {
    answerPermissions('granted');
    peripheral.radioState = radioState;
    await expect(signer.requestAccess({ signal })).rejects.toMatchObject({ code });
  });

  test('waits while the radio state is unknown', async () => {
    answerPermissions('granted');
    peripheral.radioState = 'Unknown';
    const onStateChange = jest.spyOn(mockBluetooth.manager, 'onStateChange');
    const access = signer.requestAccess({ signal });
    await waitUntil(() => onStateChange.mock.calls.length > 0);
    mockBluetooth.setRadioState('PoweredOn');
    await expect(access).resolves.toBeUndefined();
  });

  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('Android API level %i asks for %j', async (apiLevel, expectedPermissions) => {
    runOnAndroid(apiLevel);
    const requestMultiple = answerPermissions('granted');
    await signer.requestAccess({ signal });
    expect(requestMultiple).toHaveBeenCalledWith(expectedPermissions);
  });

  test('a denied Android permission rejects', async () => {
    runOnAndroid(34);
    answerPermissions('never_ask_again');
    await expect(signer.requestAccess({ signal })).rejects.toMatchObject({
      code: 'BLUETOOTH_PERMISSION_DENIED',
    });
  });
});

describe('scanDevices', () => {
  test('reports a device with its model, and stops when aborted', async () => {
    const controller = new AbortController();
    const onDevice = jest.fn(() => controller.abort());
    await signer.scanDevices({ signal: controller.signal, onDevice });
    expect(onDevice).toHaveBeenCalledWith({
      id: mockBluetooth.device.id,
      name: 'Nano X 4F2A',
      model: 'Ledger Nano X',
    });
    expect(peripheral.isScanning).toBe(false);
  });

  test('rejects when the radio is switched off', async () => {
    const onDevice = () => mockBluetooth.setRadioState('PoweredOff');
    await expect(signer.scanDevices({ signal, onDevice })).rejects.toMatchObject({
      code: 'BLUETOOTH_OFF',
    });
  });

  test('rejects when Android has location services off', async () => {
    peripheral.scanError = createBleError(601);
    await expect(signer.scanDevices({ signal, onDevice: jest.fn() })).rejects.toMatchObject({
      code: 'BLUETOOTH_NEEDS_LOCATION',
    });
  });
});

describe('openSession', () => {
  test.each([
    ['a locked device', '5515', 'DEVICE_LOCKED'],
    ['the dashboard', encodeVersionResponse('BOLOS', '2.2.3'), 'DEVICE_APP_CLOSED'],
    ['another app', encodeVersionResponse('Litecoin', '2.4.1'), 'DEVICE_APP_CLOSED'],
    ['an old app', encodeVersionResponse('Bitcoin', '2.0.6'), 'DEVICE_APP_OUTDATED'],
  ])('refuses %s and disconnects', async (_name, response, code) => {
    peripheral.answerApdu = () => response;
    await expect(openSession()).rejects.toMatchObject({ name: 'WalletError', code });
    expect(peripheral.isConnected).toBe(false);
  });

  test.each([
    ['a connection timeout', [3], 'DEVICE_UNREACHABLE'],
    ['a pairing that the device removed', [200, { iosErrorCode: 14 }], 'DEVICE_PAIRING_FAILED'],
    ['a refused pairing', [200, { attErrorCode: 22 }], 'DEVICE_PAIRING_FAILED'],
  ])('reports %s', async (_name, errorArguments, code) => {
    peripheral.connectError = createBleError(...errorArguments);
    await expect(openSession()).rejects.toMatchObject({ code });
  });

  test('aborting while the device is silent disconnects', async () => {
    const controller = new AbortController();
    peripheral.answerApdu = () => {
      controller.abort();
      return null;
    };
    await expect(openSession({ signal: controller.signal })).rejects.toMatchObject({
      code: 'DEVICE_DISCONNECTED',
    });
    expect(peripheral.isConnected).toBe(false);
  });
});

describe('a session', () => {
  test('reads the fingerprint', async () => {
    runBitcoinApp((apdu) => (apdu === GET_FINGERPRINT_APDU ? 'f5acc2fd9000' : null));
    const session = await openSession();
    await expect(session.getFingerprint()).resolves.toBe('f5acc2fd');
  });

  test('reports a rejection on the device', async () => {
    runBitcoinApp(() => '6985');
    const session = await openSession();
    await expect(session.showAddress({ policy, isChange: false, index: 0 })).rejects.toMatchObject({
      code: 'DEVICE_REJECTED',
    });
  });

  test('refuses an address that the policy does not derive', async () => {
    const otherAddress = keys.getAddress({ policy, isChange: false, index: 1 });
    runBitcoinApp(() => `${Buffer.from(otherAddress).toString('hex')}9000`);
    const session = await openSession();
    await expect(session.showAddress({ policy, isChange: false, index: 0 })).rejects.toMatchObject({
      code: 'DEVICE_ADDRESS_MISMATCH',
    });
  });
});

describe('a transport cut during approval', () => {
  test('rejects when the phone reports only the disconnection', async () => {
    const { signing } = await startSigning();
    mockBluetooth.dropLink();
    await expect(signing).rejects.toMatchObject({ code: 'DEVICE_DISCONNECTED' });
  });

  test('rejects, with no uncaught error, when the notification monitor fails', async () => {
    const { signing } = await startSigning();
    jest.useFakeTimers();
    try {
      mockBluetooth.dropLink({ monitorError: createBleError(201) });
      await expect(signing).rejects.toMatchObject({ code: 'DEVICE_DISCONNECTED' });
      // RxJS rethrows an unhandled error from a timer.
      expect(jest.getTimerCount()).toBeGreaterThan(0);
      expect(() => jest.runAllTimers()).not.toThrow();
    } finally {
      jest.useRealTimers();
    }
  });

  test('leaves nothing pending for the next session', async () => {
    const { session, signing } = await startSigning();
    const outcome = signing.catch((error) => error.code);
    await session.close();
    expect(await outcome).toBe('DEVICE_DISCONNECTED');

    runBitcoinApp(() => 'f5acc2fd9000');
    await expect((await openSession()).getFingerprint()).resolves.toBe('f5acc2fd');
  });
});
