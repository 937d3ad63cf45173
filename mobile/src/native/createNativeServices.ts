import { randomUUID } from 'expo-crypto';
import { systemClock } from '../device/clock';
import type { DeviceServices } from '../device/DeviceServices';
import { EditorHost } from './EditorHost';
import { haptics } from './haptics';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { createNotifications } from './notifications';
import { createQuickActions } from './quickActions';
import { sqlite } from './sqlite';
import { systemSettings } from './systemSettings';
import { createSystemUi } from './systemUi';
import { TimePicker } from './TimePicker';

export function createNativeServices(): DeviceServices {
  return {
    clock: systemClock,
    EditorHost,
    haptics,
    idGenerator: { generateId: randomUUID },
    lifecycle,
    localization,
    mail,
    notifications: createNotifications(),
    quickActions: createQuickActions(),
    sqlite,
    systemSettings,
    systemUi: createSystemUi(),
    TimePicker,
  };
}
