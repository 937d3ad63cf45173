import { createEmitter } from '../src/lib/emitter';

/** The event API of an Expo module or shared object that has one event. */
export function createEventSource() {
  const { emit, subscribe } = createEmitter<object>();
  const addListener = (_name: string, listener: () => void) => ({ remove: subscribe(listener) });
  return { emit, addListener };
}
