import { EventEmitter } from 'node:events';

/** The event API of an Expo module or shared object. */
export function createEventSource() {
  const emitter = new EventEmitter();
  return {
    emit: (eventName: string, payload: object) => void emitter.emit(eventName, payload),
    addListener: (eventName: string, listener: () => void) => {
      emitter.on(eventName, listener);
      return { remove: () => emitter.off(eventName, listener) };
    },
  };
}
