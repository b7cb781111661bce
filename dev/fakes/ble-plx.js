import { Buffer } from 'buffer';

import { createEmitter } from '../../src/core/emitter.js';

// The GATT service of a Ledger Nano X.
const SERVICE_UUID = '13d63400-2c97-0004-0000-4c6564676572';
const NOTIFY_UUID = '13d63400-2c97-0004-0001-4c6564676572';
const WRITE_UUID = '13d63400-2c97-0004-0002-4c6564676572';

const MTU_TAG = 0x08;
const APDU_TAG = 0x05;
const MTU = 153;

/**
 * The part of react-native-ble-plx's BleManager that Ledger's transport calls, with one Nano X in
 * range. `peripheral.answerApdu(apduHex)` returns the response in hex, or null to stay silent.
 */
export function createFakeBleManager() {
  const radioStates = createEmitter();
  const notifications = createEmitter();
  const disconnections = createEmitter();
  const peripheral = {};
  let request = { byteCount: 0, bytes: Buffer.alloc(0) };

  function reset() {
    Object.assign(peripheral, {
      radioState: 'PoweredOn',
      isConnected: false,
      isScanning: false,
      scanError: null,
      connectError: null,
      answerApdu: () => null,
    });
  }

  function notify(header, payload) {
    const value = Buffer.concat([Buffer.from(header), payload]).toString('base64');
    notifications.emit([null, { value }]);
  }

  async function receiveFrame(frameBase64) {
    const frame = Buffer.from(frameBase64, 'base64');
    if (frame[0] === MTU_TAG) return notify([MTU_TAG, 0, 0, 0, 1], Buffer.from([MTU]));
    request =
      frame.readUInt16BE(1) === 0
        ? { byteCount: frame.readUInt16BE(3), bytes: frame.slice(5) }
        : { ...request, bytes: Buffer.concat([request.bytes, frame.slice(3)]) };
    if (request.bytes.length < request.byteCount) return;
    const responseHex = peripheral.answerApdu(request.bytes.toString('hex'));
    if (responseHex === null) return;
    const response = Buffer.from(responseHex, 'hex');
    notify([APDU_TAG, 0, 0, response.length >> 8, response.length & 0xff], response);
  }

  /** Ends the connection. Phones differ in whether the notification monitor gets an error. */
  function dropLink({ monitorError = null } = {}) {
    if (!peripheral.isConnected) return;
    peripheral.isConnected = false;
    if (monitorError) notifications.emit([monitorError, null]);
    disconnections.emit(null);
  }

  const characteristics = [
    { uuid: WRITE_UUID, isWritableWithResponse: true, writeWithResponse: receiveFrame },
    {
      uuid: NOTIFY_UUID,
      isNotifiable: true,
      monitor: (listener) => ({ remove: notifications.subscribe((event) => listener(...event)) }),
    },
  ];

  const device = {
    id: 'DE:AD:BE:EF:4F:2A',
    name: 'Nano X 4F2A',
    localName: null,
    mtu: MTU + 3,
    serviceUUIDs: [SERVICE_UUID],
    isConnected: async () => peripheral.isConnected,
    async connect() {
      if (peripheral.connectError) throw peripheral.connectError;
      peripheral.isConnected = true;
    },
    discoverAllServicesAndCharacteristics: async () => device,
    characteristicsForService: async () => characteristics,
    onDisconnected: (listener) => ({ remove: disconnections.subscribe(listener) }),
  };

  const manager = {
    onStateChange(listener, emitCurrentState) {
      if (emitCurrentState) Promise.resolve().then(() => listener(peripheral.radioState));
      return { remove: radioStates.subscribe(listener) };
    },
    async startDeviceScan(serviceUuids, _options, listener) {
      peripheral.isScanning = true;
      if (peripheral.scanError) listener(peripheral.scanError, null);
      else if (serviceUuids.includes(SERVICE_UUID)) listener(null, device);
    },
    async stopDeviceScan() {
      peripheral.isScanning = false;
    },
    devices: async (ids) => (ids.includes(device.id) ? [device] : []),
    connectedDevices: async () => (peripheral.isConnected ? [device] : []),
    cancelDeviceConnection: async () => dropLink(),
  };

  function setRadioState(radioState) {
    peripheral.radioState = radioState;
    radioStates.emit(radioState);
  }

  reset();
  return { manager, device, peripheral, reset, dropLink, setRadioState };
}
