import { EventEmitter } from 'events';

let clientSocket = null;

const createClientSocket = () => {
  const emitter = new EventEmitter();
  const socket = {
    active: false,
    connected: false,
    emitter,
    on: (eventName, listener) => emitter.on(eventName, listener),
    once: (eventName, listener) => emitter.once(eventName, listener),
    connect: async () => {
      socket.active = true;
      await Promise.resolve();
      if (!socket.active || socket.connected) return;
      socket.connected = fakeSocket.isReachable;
      emitter.emit(socket.connected ? 'connect' : 'connect_error', {});
    },
    disconnect: (reason = 'io client disconnect') => {
      socket.active = !reason.startsWith('io ');
      if (!socket.connected) return;
      socket.connected = false;
      emitter.emit('disconnect', reason);
    },
    timeout: (timeoutMs) => ({
      emitWithAck: (eventName, request) =>
        new Promise((resolve, reject) => {
          const timeoutId = setTimeout(reject, timeoutMs);
          emitter.once('disconnect', reject);
          fakeSocket.sentMessages.push(request);
          const ack = fakeSocket.acknowledge(request);
          if (!ack) return;
          clearTimeout(timeoutId);
          emitter.off('disconnect', reject);
          resolve(ack);
        }),
    }),
  };
  return socket;
};

/** Replaces `io` of socket.io-client. */
export const io = () => {
  clientSocket = createClientSocket();
  return clientSocket;
};

/** The server's side of the most recently created socket. */
export const fakeSocket = {
  reset: () => {
    fakeSocket.isReachable = true;
    fakeSocket.sentMessages = [];
    /** Returns the ack for a `message:send` request, or undefined to let it time out. */
    fakeSocket.acknowledge = () => undefined;
  },
  emit: (eventName, payload) => clientSocket.emitter.emit(eventName, payload),
  disconnect: (reason = 'transport close') => clientSocket.disconnect(reason),
  reconnect: () => clientSocket.connect(),
};

fakeSocket.reset();
