import { randomUUID } from 'expo-crypto';
import { systemClock } from '../device/clock';
import type { DeviceServices } from '../device/DeviceServices';
import { EditorHost } from './EditorHost';
import { haptics } from './haptics';
import { hashing } from './hashing';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { createQuickActions } from './quickActions';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { sqlite } from './sqlite';
import { systemSettings } from './systemSettings';
import { createSystemUi } from './systemUi';
import { TimePicker } from './TimePicker';

export function createNativeServices(): DeviceServices {
  return {
    clock: systemClock,
    EditorHost,
    haptics,
    hashing,
    idGenerator: { generateId: randomUUID },
    lifecycle,
    localization,
    mail,
    network: createNetwork(),
    notifications: createNotifications(),
    quickActions: createQuickActions(),
    secureStorage,
    server: createServer(),
    sqlite,
    systemSettings,
    systemUi: createSystemUi(),
    TimePicker,
  };
}
