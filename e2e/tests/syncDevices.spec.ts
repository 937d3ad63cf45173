// Two devices and the Go server.
import { expect, test as syncTest, type Device } from '../support/syncFixtures';

/** Both devices are signed in, and show the day that holds the page "one". */
const test = syncTest.extend<{ phone: Device; tablet: Device }>({
  phone: async ({ openDevice, email }, use) => {
    const phone = await openDevice();
    await phone.account.launchSignedIn(email);
    await phone.app.createTab('Work');
    await phone.app.openCard('Work');
    await phone.editor.startPage();
    await phone.editor.type('one');
    await phone.app.press('Back');
    await use(phone);
  },
  tablet: async ({ openDevice, email }, use) => {
    const tablet = await openDevice();
    await tablet.account.launchSignedIn(email);
    await tablet.app.openCard('Work');
    await expect(tablet.app.getCard('one')).toBeVisible();
    await use(tablet);
  },
});

async function appendText({ app, editor, page }: Device, text: string) {
  await app.openCard('one');
  await editor.body.click();
  await page.keyboard.press('End');
  await editor.type(text);
}

test('acceptance 9: an offline edit reaches the second device after a reconnect', async ({
  phone,
  tablet,
}) => {
  await phone.context.setOffline(true);
  await appendText(phone, ' offline');
  await phone.editor.waitUntilSaved();
  await expect(tablet.app.getCard('one')).toBeVisible();
  await phone.context.setOffline(false);
  await expect(tablet.app.getCard('one offline')).toBeVisible({ timeout: 30_000 });
});

test('alternating edits in two open editors create no Conflict copy', async ({ phone, tablet }) => {
  await appendText(tablet, '');
  await appendText(phone, ' two');
  await expect(tablet.editor.body).toHaveText('one two');
  await tablet.page.keyboard.press('End');
  await tablet.editor.type(' three');
  await expect(phone.editor.body).toHaveText('one two three');
  await phone.app.press('Back');
  await expect(phone.app.getCard('one two three')).toBeVisible();
  await expect(phone.app.getCard('Conflict copy')).toHaveCount(0);
});

test('a word composed through an autosave and a pull appears once, before the caret', async ({
  phone,
  tablet,
}) => {
  await appendText(phone, ' ');
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Input.imeSetComposition', {
    text: 'かいぎ',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await tablet.app.openCard('one かいぎ');
  const pull = phone.page.waitForResponse(
    async (response) =>
      response.request().method() === 'GET' &&
      response.url().includes('/sync/pull') &&
      (await response.text()).includes('Agenda'),
  );
  await tablet.editor.title.fill('Agenda');
  await pull;
  await devTools.send('Input.insertText', { text: '会議' });
  await expect(phone.editor.title).toHaveValue('Agenda');
  await phone.editor.type('!');
  await expect(phone.editor.body).toHaveText('one 会議!');
});

test('concurrent edits leave a badged Conflict copy that links to the original', async ({
  phone,
  tablet,
}) => {
  await phone.context.setOffline(true);
  await appendText(phone, ' phone');
  await phone.app.press('Back');
  await tablet.page.clock.setSystemTime('2027-01-08T12:00:00Z');
  await appendText(tablet, ' tablet');
  await tablet.app.press('Back');
  await phone.context.setOffline(false);

  await expect(tablet.app.getCard('Conflict copy')).toContainText('Changed on two devices');
  await tablet.app.openCard('Conflict copy');
  await expect(tablet.editor.body).toHaveText('one phone');
  await tablet.app.press('Open the original');
  await expect(tablet.editor.body).toHaveText('one tablet');
});

test('an editor closes when another device purges its page', async ({ phone, tablet }) => {
  await tablet.app.openCard('one');
  await phone.app.openCard('one');
  await phone.app.press('More actions');
  await phone.app.pressInSheet('Delete page');
  await phone.app.press('Back');
  await phone.app.openFromDrawer('Trash');
  await phone.app.press('Empty Trash');
  await phone.app.pressInSheet('Delete forever');
  await expect(tablet.page.getByText('That page was deleted for good.')).toBeVisible();
  await expect(tablet.app.getHeading('No notes for this day')).toBeVisible();
});

test('signing in later merges the local notes with those of the account', async ({
  phone,
  openDevice,
  email,
}) => {
  const { app, account } = await openDevice();
  await account.launch();
  await app.press('Use offline only');
  await app.createTab('Garden');
  await account.openAccount();
  await account.signIn(email);
  await expect(app.getCard('Work')).toBeVisible();
  await phone.app.press('Back');
  await expect(phone.app.getCard('Garden')).toBeVisible();
});

test('deleting the account erases its notes on the server', async ({
  phone: { app, account },
  email,
}) => {
  await app.press('Back');
  await account.waitUntilSynced();
  await account.openAccount();
  await app.press('Delete account');
  await app.pressInSheet('Delete account');
  await app.press('Sign in with email');
  await account.signIn(email);
  await expect(app.getHeading('Create your first Tab')).toBeVisible();
});

test('Move deselects a Tab that the other device deletes', async ({ phone, tablet }) => {
  await phone.app.press('Back');
  await phone.app.createTab('Journal');
  await tablet.app.openCard('one');
  await tablet.app.press(/Work · /);
  await tablet.app.choose('Journal');
  await phone.app.press('Options for Journal');
  await phone.app.pressInSheet('Delete Tab');
  await phone.app.pressInSheet('Move to Trash');
  await expect(tablet.page.getByRole('radio', { name: 'Work' })).toBeChecked();
});

test('two panes show one message when another device deletes their Tab', async ({
  phone,
  tablet,
}) => {
  await tablet.page.setViewportSize({ width: 1194, height: 834 });
  await tablet.app.openCard('one');
  await phone.app.press('Back');
  await phone.app.press('Options for Work');
  await phone.app.pressInSheet('Delete Tab');
  await phone.app.pressInSheet('Move to Trash');
  await expect(tablet.app.getHeading('This page was deleted')).toBeVisible();
  await expect(tablet.app.getButton('Open Trash')).toHaveCount(1);
});
