import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import type { AttachmentStorage } from '../attachments/attachmentStorage';
import type { Account } from '../auth/account';
import type { Sync } from '../sync/startSync';
import type { MediaClient, MediaClientServices } from './mediaClient';
import type { TransferProgress } from './transferProgress';

export interface MediaDependencies {
  account: Account;
  attachmentStorage: AttachmentStorage;
  database: Database;
  services: MediaClientServices & Pick<DeviceServices, 'files' | 'network'>;
  sync: Sync;
}

/** What uploads and downloads share. */
export interface MediaContext extends MediaDependencies {
  client: MediaClient;
  progress: TransferProgress;
}
