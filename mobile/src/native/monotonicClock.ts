import { requireNativeModule } from 'expo';
import type { MonotonicClock } from '../device/monotonicClock';

/** Uses modules/monotonic-clock, because expo-device's uptime stops while the device sleeps. */
export function createMonotonicClock(): MonotonicClock {
  return requireNativeModule<MonotonicClock>('MonotonicClock');
}
