import { requireNativeModule } from 'expo';

interface IntentQueue {
  deliverQueuedIntents: (actions: string[]) => Promise<void>;
}

/**
 * Passes the Android intents with one of `actions` that modules/intent-queue holds, including the
 * launch intent, to the libraries' event listeners. Call it after adding those listeners.
 */
export function deliverQueuedIntents(actions: string[]): void {
  void requireNativeModule<IntentQueue>('IntentQueue').deliverQueuedIntents(actions);
}
