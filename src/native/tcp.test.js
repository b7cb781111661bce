import { EventEmitter } from 'node:events';

import TcpSocket from 'react-native-tcp-socket';

import { connectTcp } from './tcp.js';

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }));

function openConnection() {
  const socket = Object.assign(new EventEmitter(), {
    setNoDelay: jest.fn(),
    write: jest.fn(),
    destroy: jest.fn(),
  });
  TcpSocket.createConnection.mockImplementation((_options, onConnect) =>
    socket.once('connect', onConnect),
  );
  const handlers = { onOpen: jest.fn(), onData: jest.fn(), onClose: jest.fn() };
  return {
    socket,
    handlers,
    connection: connectTcp({ host: 'peer.example', port: 9735, ...handlers }),
  };
}

test('carries bytes both ways, with no delay', () => {
  const { socket, handlers, connection } = openConnection();

  socket.emit('connect');
  connection.write(Uint8Array.of(1));
  socket.emit('data', Uint8Array.of(2));

  expect(socket.setNoDelay).toHaveBeenCalledWith(true);
  expect(handlers.onOpen).toHaveBeenCalledTimes(1);
  expect(socket.write).toHaveBeenCalledWith(Uint8Array.of(1));
  expect(handlers.onData).toHaveBeenCalledWith(Uint8Array.of(2));
});

test.each(['error', 'end'])(
  'after %s, writes are dropped and the close is reported once',
  (name) => {
    const { socket, handlers, connection } = openConnection();

    socket.emit(name);
    connection.write(Uint8Array.of(1));
    socket.emit('close');

    expect(handlers.onClose).toHaveBeenCalledTimes(1);
    expect(socket.write).not.toHaveBeenCalled();
  },
);

test('a connection attempt has a timeout', () => {
  openConnection();
  expect(TcpSocket.createConnection.mock.lastCall[0].connectTimeout).toBeGreaterThan(0);
});

test('nothing is reported after close()', () => {
  const { socket, handlers, connection } = openConnection();

  connection.close();
  for (const eventName of ['connect', 'data', 'close']) socket.emit(eventName);

  expect(socket.destroy).toHaveBeenCalled();
  for (const handler of Object.values(handlers)) expect(handler).not.toHaveBeenCalled();
});
