import type { BrowserContext, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { TEST_LOGIN } from '../../dev/mockServer/routes';
import { startMockServer, type MockServer } from '../../dev/mockServer/startMockServer';
import { readSignInCode } from '../../dev/server/signIn';
import { startServerStack, type ServerStack } from '../../dev/server/startServerStack';
import type { PushRequest, PushResponse } from '../../mobile/src/api/generated/schema';
import { AccountDriver } from './AccountDriver';
import { AppDriver } from './AppDriver';
import { AttachmentDriver } from './AttachmentDriver';
import { EditorDriver } from './EditorDriver';
import { test as appTest, expect } from './fixtures';

export interface Device {
  context: BrowserContext;
  page: Page;
  app: AppDriver;
  attachments: AttachmentDriver;
  editor: EditorDriver;
  account: AccountDriver;
}

interface Fixtures {
  mockServer: MockServer;
  /** Drives the test's own page against `mockServer`. */
  account: AccountDriver;
  /** An address with no account yet. */
  email: string;
  /** Opens a browser context, with its own storage, that uses the Go server. */
  openDevice: () => Promise<Device>;
}

/** A worker starts its Go server, on free ports, when its first test needs one. */
export const test = appTest.extend<Fixtures, { serverStack: ServerStack }>({
  serverStack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const stack = await startServerStack();
      await use(stack);
      await stack.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  mockServer: async ({}, use) => {
    const server = await startMockServer();
    await use(server);
    await server.stop();
  },
  account: ({ app, mockServer }, use) =>
    use(
      new AccountDriver(app, {
        url: mockServer.url,
        readCode: () => Promise.resolve(TEST_LOGIN.code),
      }),
    ),
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  email: ({}, use) => use(`${randomUUID()}@daybinder.test`),
  openDevice: async ({ playwright, serverStack }, use) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];
    const server = {
      url: serverStack.apiUrl,
      readCode: (email: string) => readSignInCode(serverStack.inboxUrl, email),
    };
    await use(async () => {
      const context = await playwright.chromium.launchPersistentContext('');
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      const app = new AppDriver(page);
      return {
        context,
        page,
        app,
        attachments: new AttachmentDriver(app),
        editor: new EditorDriver(page),
        account: new AccountDriver(app, server),
      };
    });
    for (const context of contexts) await context.close();
    expect(uncaughtErrors).toEqual([]);
  },
});

/** Answers every pushed mutation with `rejected`, until the page's routes are removed. */
export async function rejectPushes(page: Page) {
  await page.route('**/sync/push', (route) => {
    const { mutations } = route.request().postDataJSON() as PushRequest;
    const json: PushResponse = {
      results: mutations.map(({ mutationId }) => ({
        mutationId,
        status: 'rejected',
        error: { code: 'invalid', message: 'name is invalid' },
      })),
    };
    return route.fulfill({ json });
  });
}

export { expect, TEST_LOGIN };
