export type Unsubscribe = () => void;

export interface Emitter<Event> {
  emit(event: Event): void;
  subscribe(listener: (event: Event) => void): Unsubscribe;
}

export interface Observable<Value> {
  getValue(): Value;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue(value: Value): void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export function createObservable<Value>(initialValue: Value): MutableObservable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}
