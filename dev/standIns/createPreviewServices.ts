import { systemClock } from '@daybinder/mobile/src/device/clock';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import { EditorHost } from './EditorHost';
import { hashing } from './hashing';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { network } from './network';
import { createNotifications } from './notifications';
import { installPreviewControls } from './previewControls';
import { quickActions } from './quickActions';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';

export function createPreviewServices(): DeviceServices {
  installPreviewControls();
  return {
    clock: systemClock,
    EditorHost,
    haptics: { playImpact: () => undefined },
    hashing,
    idGenerator: { generateId: () => crypto.randomUUID() },
    lifecycle,
    localization,
    mail,
    network,
    notifications: createNotifications(),
    quickActions,
    secureStorage,
    server: createServer(),
    sqlite,
    systemSettings: { openAppSettings: () => window.alert('System settings') },
    systemUi: {
      hideSplashScreen: () => undefined,
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    TimePicker,
  };
}
