import { expect, test } from '../support/fixtures';
import { waitForMessage } from '../support/mail';

test('acceptance 12: sharing a task opens the composer with its title and due date', async ({
  app,
  tasks,
  page,
}) => {
  await tasks.launch();
  await app.openCard('Send revised budget');
  const message = waitForMessage(page);
  await app.press('Share by email');
  expect(await message).toMatch(
    /^Mail composer.*\nSend revised budget\nDue: Friday,? 8 January 2027 at 16:00$/s,
  );
});

test('the emailed list has the visible tasks, in order and with notes', async ({
  app,
  tasks,
  page,
}) => {
  await tasks.launch();
  await app.choose('Work');
  const message = waitForMessage(page);
  await tasks.chooseOption('Email this list');
  expect((await message).split('\n').filter((line) => line && !line.startsWith('Due:'))).toEqual([
    'Mail composer',
    'Subject: Tasks: Work',
    'Send revised budget',
    'Draft contractor brief',
    'File expenses',
    'Include the train tickets from the site visit.',
    'Tidy the shared drive',
  ]);
});

test('with no mail account the share sheet opens', async ({ app, tasks, page }) => {
  await tasks.launch({ controls: { hasNoMailAccount: true } });
  await app.openCard('File expenses');
  const message = waitForMessage(page);
  await app.press('Share by email');
  expect(await message).toMatch(/^Share sheet\nSubject: File expenses/);
});
