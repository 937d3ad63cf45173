import { randomUUID } from 'expo-crypto';
import { systemClock } from '../device/clock';
import type { DeviceServices } from '../device/DeviceServices';
import { EditorHost } from './EditorHost';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { createQuickActions } from './quickActions';
import { sqlite } from './sqlite';
import { createSystemUi } from './systemUi';

export function createNativeServices(): DeviceServices {
  return {
    clock: systemClock,
    EditorHost,
    haptics,
    idGenerator: { generateId: randomUUID },
    lifecycle,
    localization,
    quickActions: createQuickActions(),
    sqlite,
    systemUi: createSystemUi(),
  };
}
