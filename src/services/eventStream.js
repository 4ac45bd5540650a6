// One websocket connection to the server's change events.

const TOKEN_EXPIRED_CLOSE_CODE = 4401;

/**
 * Calls `onEvent({ topic, spreadMs })` for each event; the first has the topic `ready`. Calls
 * `onClose({ expiredToken })` once, unless the returned function closed the connection.
 */
export const openEventStream = (api, { onEvent, onClose }) => {
  const accessToken = api.getAccessToken();
  const socket = new WebSocket(api.resolveUrl('/events').replace(/^http/, 'ws'));
  // A URL would put the token into proxy logs.
  socket.onopen = () => socket.send(JSON.stringify({ accessToken }));
  socket.onmessage = ({ data }) => onEvent(JSON.parse(data));
  socket.onclose = ({ code }) =>
    onClose({ expiredToken: code === TOKEN_EXPIRED_CLOSE_CODE ? accessToken : undefined });

  return () => {
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
};
