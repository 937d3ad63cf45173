import appConfig from '@daybinder/mobile/app.json';
import { systemClock } from '@daybinder/mobile/src/device/clock';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import { archives } from './archives';
import { audioPlayer } from './audioPlayer';
import { biometrics } from './biometrics';
import { EditorHost } from './EditorHost';
import { files } from './files';
import { fileSharing } from './fileSharing';
import { fileTransfer } from './fileTransfer';
import { hashing } from './hashing';
import { imageProcessor } from './imageProcessor';
import { lifecycle } from './lifecycle';
import { localization } from './localization';
import { mail } from './mail';
import { microphone } from './microphone';
import { network } from './network';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { pickers } from './pickers';
import { installPreviewControls } from './previewControls';
import { printing } from './printing';
import { quickActions } from './quickActions';
import { secureStorage } from './secureStorage';
import { createServer } from './server';
import { shareIntents } from './shareIntents';
import { sqlite } from './sqlite';
import { TimePicker } from './TimePicker';
import { viewCapture } from './viewCapture';

export function createPreviewServices(): DeviceServices {
  installPreviewControls();
  return {
    appVersion: { name: appConfig.expo.version, build: 'preview' },
    archives,
    audioPlayer,
    biometrics,
    clock: systemClock,
    crashReporting: {
      isConfigured: false,
      start: () => undefined,
      stop: () => undefined,
      reportRenderError: () => undefined,
    },
    EditorHost,
    files,
    fileSharing,
    fileTransfer,
    haptics: { playImpact: () => undefined },
    hashing,
    idGenerator: { generateId: () => crypto.randomUUID() },
    imageProcessor,
    lifecycle,
    localization,
    mail,
    microphone,
    // It restarts with the page, so a reload acts as a reboot.
    monotonicClock: { getElapsedMs: () => performance.now() },
    network,
    notifications: createNotifications(),
    PdfView,
    pickers,
    printing,
    quickActions,
    screenPrivacy: { setEnabled: () => Promise.resolve() },
    secureStorage,
    server: createServer(),
    shareIntents,
    sqlite,
    systemSettings: { openAppSettings: () => window.alert('System settings') },
    systemUi: {
      hideSplashScreen: () => undefined,
      keepScreenOn: () => () => undefined,
      setAppearance(appearance) {
        document.documentElement.style.colorScheme =
          appearance === 'system' ? 'light dark' : appearance;
      },
    },
    TimePicker,
    viewCapture,
  };
}
