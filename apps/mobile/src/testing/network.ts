// Stands in for netinfo.
type Listener = (state: { isConnected: boolean }) => void;

const listeners: Listener[] = [];

export const setConnected = (isConnected: boolean) =>
  listeners.forEach((listener) => listener({ isConnected }));

export default {
  configure: () => undefined,
  addEventListener: (listener: Listener) => void listeners.push(listener),
};
