import { useSyncExternalStore } from 'react';
import { createEmitter, type Emitter } from './emitter';

/** A value that components subscribe to. For state that is not serializable or belongs to one object. */
export interface Observable<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: Emitter<Value>['subscribe'];
}

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      if (value === currentValue) return;
      currentValue = value;
      changes.emit(value);
    },
    subscribe: changes.subscribe,
  };
}

export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get);
}
