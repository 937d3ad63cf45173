import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { AttachmentDriver } from './AttachmentDriver';
import { AudioDriver } from './AudioDriver';
import { BackupDriver } from './BackupDriver';
import { EditorDriver } from './EditorDriver';
import { LockDriver } from './LockDriver';
import { SketchDriver } from './SketchDriver';
import { TasksDriver } from './TasksDriver';

interface Fixtures {
  app: AppDriver;
  attachments: AttachmentDriver;
  audio: AudioDriver;
  backups: BackupDriver;
  editor: EditorDriver;
  lock: LockDriver;
  sketch: SketchDriver;
  tasks: TasksDriver;
}

export const test = baseTest.extend<Fixtures>({
  // The default context is incognito, where each read and write of SQLite is a message to the
  // browser's process. An empty path gives a temporary profile, with real files.
  context: async ({ playwright }, use) => {
    const context = await playwright.chromium.launchPersistentContext('');
    await use(context);
    await context.close();
  },
  // A profile starts with a blank tab.
  page: async ({ context }, use) => {
    const [blankPage] = context.pages();
    const page = await context.newPage();
    await blankPage?.close();
    await use(page);
  },
  app: async ({ page }, use) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(new AppDriver(page));
    expect(uncaughtErrors).toEqual([]);
  },
  attachments: ({ app }, use) => use(new AttachmentDriver(app)),
  audio: ({ app }, use) => use(new AudioDriver(app)),
  backups: ({ app }, use) => use(new BackupDriver(app)),
  editor: ({ page }, use) => use(new EditorDriver(page)),
  lock: ({ app }, use) => use(new LockDriver(app)),
  sketch: ({ app }, use) => use(new SketchDriver(app)),
  tasks: ({ app }, use) => use(new TasksDriver(app)),
});

export { expect };
