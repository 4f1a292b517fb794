import { push as socketPush } from '../../src/adapters/push';

const listeners = new Set();

/** Emits `message` as if it had been pushed. Call it from the console or from a test. */
globalThis.emitZumrudPush = (message) => listeners.forEach((listener) => listener(message));

/** Delivers the sandbox's pushes, which arrive over the socket, and those of `emitZumrudPush`. */
export const push = {
  register: socketPush.register,
  onMessage(listener) {
    listeners.add(listener);
    const unsubscribe = socketPush.onMessage(listener);
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  },
};
