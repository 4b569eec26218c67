/**
 * Listens for "the sync version changed". `connect` does nothing while a socket is open, so the caller
 * reconnects by calling it after each successful sync, when the access token is known to be valid.
 */
export function createLiveUpdates({ apiUrl, createSocket, getHandshake, onVersion, onClose }) {
  let socket = null;

  return {
    connect() {
      if (socket) return;
      const newSocket = createSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
      newSocket.onopen = () => newSocket.send(JSON.stringify(getHandshake()));
      newSocket.onmessage = (event) => onVersion(JSON.parse(event.data).syncVersion);
      // A close event follows every error.
      newSocket.onerror = () => {};
      newSocket.onclose = () => {
        if (socket !== newSocket) return;
        socket = null;
        onClose();
      };
      socket = newSocket;
    },

    disconnect() {
      const openSocket = socket;
      socket = null;
      openSocket?.close();
    },
  };
}
