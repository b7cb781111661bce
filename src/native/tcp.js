import TcpSocket from 'react-native-tcp-socket';

// Android runs every connect and close on two threads, which unreachable peers would hold.
const CONNECT_TIMEOUT_MS = 10_000;

/**
 * Opens a TCP connection to a Lightning peer; the engine encrypts what it carries (BOLT 8).
 * `onClose` fires at most once, and never after `close()`.
 */
export function connectTcp({ host, port, onOpen, onData, onClose }) {
  let isClosed = false;
  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
  const socket = TcpSocket.createConnection(options, handleConnect);

  function handleConnect() {
    // The event can already be on its way when `close()` is called.
    if (isClosed) return;
    // A payment is several short round trips, each of which Nagle's algorithm would delay.
    socket.setNoDelay(true);
    onOpen();
  }

  function handleClose() {
    if (isClosed) return;
    isClosed = true;
    onClose();
  }

  socket.on('data', (bytes) => !isClosed && onData(bytes));
  // The library releases the socket at 'end', and on Android a later write throws natively.
  socket.on('end', handleClose);
  socket.on('error', handleClose);
  socket.on('close', handleClose);

  return {
    write(bytes) {
      if (!isClosed) socket.write(bytes);
    },
    close() {
      isClosed = true;
      socket.destroy();
    },
  };
}
