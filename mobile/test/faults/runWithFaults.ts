import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createDiskFiles } from '../../../bench/harness/createDiskFiles';
import type { Queryable } from '../../src/db/database';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { startRuntime } from '../../src/startup/startRuntime';
import { createDiskStorage } from '../backupDevice';
import { createMemoryArchives } from '../fakes/archives';
import { createFakeServices } from '../fakes/createFakeServices';
import { createFaultInjector, type Fault } from './faultInjector';

/** Prepares a new device, and returns the operation that a fault interrupts. */
export type Scenario = (services: DeviceServices) => Promise<() => Promise<unknown>>;

interface Run {
  outcome: 'resolved' | 'rejected' | 'killed';
  isFaultTriggered: boolean;
  /** Every row, file name and secure value after the next launch, as JSON. */
  stateJson: string;
}

/** The clock stands still and ids are sequential, so equal steps give an equal state. */
function createDeterministicServices(documentDirectory: string): DeviceServices {
  const archives = createMemoryArchives(createDiskStorage(documentDirectory));
  const files = createDiskFiles(documentDirectory);
  const services = createFakeServices();
  services.network.setState({ isConnected: false, isWifi: false });
  let idCount = 0;
  const generateId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  return { ...services, archives, files, idGenerator: { generateId } };
}

/** Includes `sqlite_schema`, whose page numbers show whether the file was compacted. */
async function readTables(source: Queryable) {
  const tables = await source.query<{ name: string }>(
    `SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table' ORDER BY name`,
  );
  return Promise.all(tables.map(({ name }) => source.query(`SELECT * FROM ${name}`)));
}

async function readStateAfterLaunch(services: DeviceServices): Promise<string> {
  const deleteDirectory = jest.spyOn(services.files, 'deleteDirectory');
  const runtime = await startRuntime({ ...services, ...createFaultInjector(services).services });
  // The launch deletes orphaned and staged files in the background.
  await runtime.attachmentStorage.runExclusively(() => Promise.resolve());
  await Promise.all(deleteDirectory.mock.results.map(({ value }) => value as Promise<void>));
  const state = {
    accountStatus: runtime.account.state.get().status,
    hasPassword: runtime.lock.passwordStore.hasPassword.get(),
    session: await services.secureStorage.getValue('session'),
    tables: await readTables(runtime.database),
    fileNames: readdirSync(services.files.getUri(''), { recursive: true, withFileTypes: true })
      .flatMap((entry) => (entry.isFile() ? entry.name : []))
      .sort(),
  };
  await runtime.stop();
  return JSON.stringify(state, null, 1);
}

async function runOnce(scenario: Scenario, fault: Fault, stepCount: number): Promise<Run> {
  const documentDirectory = mkdtempSync(path.join(os.tmpdir(), 'daybinder-faults-'));
  try {
    const services = createDeterministicServices(documentDirectory);
    const injector = createFaultInjector(services);
    const runOperation = await scenario({ ...services, ...injector.services });

    let isFaultTriggered = false;
    const outcome = await new Promise<Run['outcome']>((resolve) => {
      void injector.injectFault(fault, stepCount).then(() => {
        isFaultTriggered = true;
        if (fault === 'kill') resolve('killed');
      });
      runOperation().then(
        () => resolve('resolved'),
        () => resolve('rejected'),
      );
    });
    return { outcome, isFaultTriggered, stateJson: await readStateAfterLaunch(services) };
  } finally {
    rmSync(documentDirectory, { recursive: true });
  }
}

/**
 * Runs `scenario` with `fault` at its first step, then at its second, and so on until it ends
 * without one. Returns the distinct results in order. A `state` is "before", "after", or else its JSON.
 */
export async function runWithFaultAtEachStep(scenario: Scenario, fault: Fault) {
  const skipOperation: Scenario = (services) =>
    scenario(services).then(() => () => Promise.resolve());
  const stateNames = new Map([
    [(await runOnce(skipOperation, fault, Infinity)).stateJson, 'before'],
    [(await runOnce(scenario, fault, Infinity)).stateJson, 'after'],
  ]);
  const results = new Map<string, { outcome: Run['outcome']; state: string }>();
  for (let stepCount = 0; ; stepCount += 1) {
    const { outcome, isFaultTriggered, stateJson } = await runOnce(scenario, fault, stepCount);
    results.set(outcome + stateJson, { outcome, state: stateNames.get(stateJson) ?? stateJson });
    if (!isFaultTriggered) return [...results.values()];
  }
}
