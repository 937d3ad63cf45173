import { randomUUID } from 'node:crypto';
import { openFileDatabase } from '../../../bench/harness/openFileDatabase';
import { createApiClient } from '../../../mobile/src/api/apiClient';
import type { VerifyResponse } from '../../../mobile/src/api/generated/schema';
import type { Database } from '../../../mobile/src/db/database';
import { systemClock, type Clock } from '../../../mobile/src/device/clock';
import { openAccount, type Account } from '../../../mobile/src/features/auth/account';
import { resolveLocalNotesAction } from '../../../mobile/src/features/auth/localNotes';
import {
  createEditorSessions,
  type EditorSessions,
} from '../../../mobile/src/features/editor/editorSessions';
import { createSyncCycle, type SyncClient } from '../../../mobile/src/features/sync/syncCycle';
import { createFakeSecureStorage } from '../../../mobile/test/fakes/secureStorage';
import { createNodeServer } from './nodeServer';

interface DeviceOptions {
  clock?: Clock;
  generateId?: () => string;
}

type AccountServices = Parameters<typeof openAccount>[1];

/** The app without its screens or timers: real SQLite, account, editor sessions and sync cycle. */
export class TestDevice {
  editorSessions: EditorSessions;

  private constructor(
    readonly database: Database,
    readonly services: AccountServices,
    public account: Account,
  ) {
    this.editorSessions = createEditorSessions(database);
  }

  static async open(
    serverUrl: string,
    { clock = systemClock, generateId = () => randomUUID() }: DeviceOptions = {},
  ) {
    const database = await openFileDatabase(':memory:', { clock, idGenerator: { generateId } });
    const services = {
      secureStorage: createFakeSecureStorage(),
      server: createNodeServer(serverUrl),
    };
    return new TestDevice(database, services, await openAccount(database, services));
  }

  /** Keeps only what SQLite and the secure storage hold. */
  async restart() {
    this.account = await openAccount(this.database, this.services);
    this.editorSessions = createEditorSessions(this.database);
  }

  async signIn(session: VerifyResponse) {
    const client = createApiClient({ serverUrl: this.services.server.url, token: session.token });
    const action = await resolveLocalNotesAction(this.database, client, session.user.id, 'upload');
    await this.account.signIn(session, action);
  }

  /** Runs one cycle. `intercept` replaces requests, to delay them or make them fail. */
  sync(intercept?: (client: SyncClient) => Partial<SyncClient>) {
    const state = this.account.state.get();
    if (state.status !== 'signedIn') throw new Error(`cannot sync while ${state.status}`);
    const client = createApiClient({ serverUrl: this.services.server.url, token: state.token });
    return createSyncCycle(this.database, { ...client, ...intercept?.(client) }, state.userId)();
  }
}
