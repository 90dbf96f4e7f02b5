type Listener = (connected: boolean) => void;

export function createStandInNetwork() {
  const listeners = new Set<Listener>();
  let connected = true;

  return {
    isConnected: () => connected,

    setConnected(next: boolean) {
      connected = next;
      for (const listener of listeners) listener(connected);
    },

    watch(listener: Listener) {
      listeners.add(listener);
      listener(connected);

      return () => void listeners.delete(listener);
    },
  };
}
