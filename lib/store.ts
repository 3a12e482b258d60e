/** A value that React and plain code can both follow. */
export interface Store<Value> {
  get(): Value;
  subscribe(onChange: () => void): () => void;
}

export function createStore<Value>(value: Value): Store<Value> & { set(next: Value): void } {
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
  };
}
