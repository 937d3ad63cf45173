import { randomUUID } from 'node:crypto';
import type { DeviceServices } from '../../src/device/DeviceServices';
import type { LifecycleState } from '../../src/device/lifecycle';
import { createEmitter } from '../../src/lib/emitter';
import { createFakeAudioPlayer } from './audioPlayer';
import { createFakeBiometrics } from './biometrics';
import { createFakeClock } from './clock';
import { createFakeCrashReporting } from './crashReporting';
import { createFakeFileServices } from './fileServices';
import { nodeHashing } from './hashing';
import { createFakeMail } from './mail';
import { createFakeMicrophone } from './microphone';
import { createFakeMonotonicClock } from './monotonicClock';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeServer } from './server';
import { createFakeSqlite } from './sqlite';

export function createFakeServices() {
  const clock = createFakeClock();
  const fileServices = createFakeFileServices();
  return {
    ...fileServices,
    appVersion: { name: '1.0.0', build: '1' },
    audioPlayer: createFakeAudioPlayer(),
    biometrics: createFakeBiometrics(),
    clock,
    crashReporting: createFakeCrashReporting(),
    EditorHost: () => null,
    haptics: { playImpact: jest.fn() },
    hashing: nodeHashing,
    idGenerator: { generateId: () => randomUUID() },
    lifecycle: createEmitter<LifecycleState>(),
    localization: {
      getRegionalFormat: () => ({ languageTag: 'en-GB', firstWeekday: 1, uses24HourClock: true }),
    },
    mail: createFakeMail(),
    microphone: createFakeMicrophone(clock, fileServices.files),
    monotonicClock: createFakeMonotonicClock(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    quickActions: { ...createEmitter<undefined>(), registerNewPageAction: jest.fn() },
    screenPrivacy: { setEnabled: jest.fn(() => Promise.resolve()) },
    secureStorage: createFakeSecureStorage(),
    server: createFakeServer(),
    sqlite: createFakeSqlite(),
    systemSettings: { openAppSettings: jest.fn() },
    systemUi: {
      hideSplashScreen: jest.fn(),
      keepScreenOn: jest.fn(() => jest.fn()),
      setAppearance: jest.fn(),
    },
    TimePicker: () => null,
  } satisfies DeviceServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
