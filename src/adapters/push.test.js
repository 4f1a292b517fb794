import { EventEmitter } from 'node:events';

import { push } from './push';

test('delivers a socket push to a listener', () => {
  const socket = new EventEmitter();
  const listener = jest.fn();
  push.register(socket);
  push.onMessage(listener);

  socket.emit('push', { title: 'Bill not paid' });

  expect(listener).toHaveBeenCalledWith({ title: 'Bill not paid' });
});

test('stops delivery after unregistering', () => {
  const socket = new EventEmitter();
  const listener = jest.fn();
  push.onMessage(listener);
  const unregister = push.register(socket);

  unregister();
  socket.emit('push', { title: 'Bill not paid' });

  expect(listener).not.toHaveBeenCalled();
});
