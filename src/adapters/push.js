const listeners = new Set();

const deliverMessage = (message) => listeners.forEach((listener) => listener(message));

/** Push over the app's own Socket.IO connection, so messages arrive only while the app is open. */
export const push = {
  /** Starts delivery. Returns a function that stops it. */
  register(socket) {
    socket.on('push', deliverMessage);
    return () => socket.off('push', deliverMessage);
  },
  /** Returns a function that removes `listener`. */
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
