// Accepts the app's websocket, so that it does not keep reconnecting. No event is ever sent.
import { createHash } from 'node:crypto';

// RFC 6455, section 1.3.
const HANDSHAKE_GUID = '258EAFA5-E914-47DA-95CA-C5AB0DC85B11';
const CLOSE_FRAME_HEADER = 0x88;

/** Handles the HTTP server's `upgrade` event. */
export const acceptEventSocket = ({ headers }, socket) => {
  const acceptKey = createHash('sha1')
    .update(headers['sec-websocket-key'] + HANDSHAKE_GUID)
    .digest('base64');
  socket.write(
    'HTTP/1.1 101 Switching Protocols\r\nConnection: Upgrade\r\nUpgrade: websocket\r\n' +
      `Sec-WebSocket-Accept: ${acceptKey}\r\n\r\n`,
  );
  socket.on('data', frame => {
    if (frame[0] === CLOSE_FRAME_HEADER) {
      socket.end(Buffer.of(CLOSE_FRAME_HEADER, 0));
    }
  });
  socket.on('end', () => socket.end());
  socket.on('error', () => socket.destroy());
};
