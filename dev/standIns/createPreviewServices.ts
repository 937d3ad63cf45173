import { systemClock } from '@daybinder/mobile/src/device/clock';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import { EditorHost } from './EditorHost';
import { files } from './files';
import { fileSharing } from './fileSharing';
import { hashing } from './hashing';
import { imageProcessor } from './imageProcessor';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { network } from './network';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { installPreviewControls } from './previewControls';
import { quickActions } from './quickActions';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { shareIntents } from './shareIntents';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';

export function createPreviewServices(): DeviceServices {
  installPreviewControls();
  return {
    clock: systemClock,
    EditorHost,
    files,
    fileSharing,
    haptics: { playImpact: () => undefined },
    hashing,
    idGenerator: { generateId: () => crypto.randomUUID() },
    imageProcessor,
    lifecycle,
    localization,
    mail,
    network,
    notifications: createNotifications(),
    PdfView,
    pickers,
    quickActions,
    secureStorage,
    server: createServer(),
    shareIntents,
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
