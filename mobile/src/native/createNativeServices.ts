import { randomUUID } from 'expo-crypto';
import { systemClock } from '../device/clock';
import type { DeviceServices } from '../device/DeviceServices';
import { appVersion } from './appVersion';
import { archives } from './archives';
import { audioPlayer } from './audioPlayer';
import { biometrics } from './biometrics';
import { createCrashReporting } from './crashReporting';
import { EditorHost } from './EditorHost';
import { files } from './files';
import { createFileSharing } from './fileSharing';
import { fileTransfer } from './fileTransfer';
import { haptics } from './haptics';
import { hashing } from './hashing';
import { imageProcessor } from './imageProcessor';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { createMicrophone } from './microphone';
import { createMonotonicClock } from './monotonicClock';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { createPrinting } from './printing';
import { createQuickActions } from './quickActions';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { createShareIntents } from './shareIntents';
import { sqlite } from './sqlite';
import { systemSettings } from './systemSettings';
import { createSystemUi } from './systemUi';
import { TimePicker } from './TimePicker';
import { viewCapture } from './viewCapture';

export function createNativeServices(): DeviceServices {
  return {
    appVersion,
    archives,
    audioPlayer,
    biometrics,
    clock: systemClock,
    crashReporting: createCrashReporting(process.env.EXPO_PUBLIC_SENTRY_DSN),
    EditorHost,
    files,
    fileSharing: createFileSharing(),
    fileTransfer,
    haptics,
    hashing,
    idGenerator: { generateId: randomUUID },
    imageProcessor,
    lifecycle,
    localization,
    mail,
    microphone: createMicrophone(),
    monotonicClock: createMonotonicClock(),
    network: createNetwork(),
    notifications: createNotifications(),
    PdfView,
    pickers,
    printing: createPrinting(),
    quickActions: createQuickActions(),
    screenPrivacy,
    secureStorage,
    server: createServer(),
    shareIntents: createShareIntents(),
    sqlite,
    systemSettings,
    systemUi: createSystemUi(),
    TimePicker,
    viewCapture,
  };
}
