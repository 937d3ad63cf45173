import type { ComponentType } from 'react';
import type { Clock } from './clock';
import type { EditorHostProps } from './editorHost';
import type { Haptics } from './haptics';
import type { Hashing } from './hashing';
import type { IdGenerator } from './idGenerator';
import type { Lifecycle } from './lifecycle';
import type { Localization } from './localization';
import type { Mail } from './mail';
import type { Network } from './network';
import type { Notifications } from './notifications';
import type { QuickActions } from './quickActions';
import type { SecureStorage } from './secureStorage';
import type { Server } from './server';
import type { Sqlite } from './sqlite';
import type { SystemSettings } from './systemSettings';
import type { SystemUi } from './systemUi';
import type { TimePickerProps } from './timePicker';

/** Everything that needs a device. The entry point passes the implementations to `<App>`. */
export interface DeviceServices {
  clock: Clock;
  EditorHost: ComponentType<EditorHostProps>;
  haptics: Haptics;
  hashing: Hashing;
  idGenerator: IdGenerator;
  lifecycle: Lifecycle;
  localization: Localization;
  mail: Mail;
  network: Network;
  notifications: Notifications;
  quickActions: QuickActions;
  secureStorage: SecureStorage;
  server: Server;
  sqlite: Sqlite;
  systemSettings: SystemSettings;
  systemUi: SystemUi;
  TimePicker: ComponentType<TimePickerProps>;
}
