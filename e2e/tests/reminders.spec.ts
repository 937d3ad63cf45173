import { expect, test } from '../support/fixtures';

test('tapping a reminder opens its task', async ({ app, tasks, page }) => {
  await tasks.launch({ time: '2027-01-08T15:57:00Z' });
  await page.clock.fastForward('04:00');
  await app.press('Reminder: Send revised budget. Due at 16:00');
  await expect(tasks.titleField).toHaveValue('Send revised budget');
});

test('refusing the prompt at the first due date offers the system settings', async ({
  app,
  tasks,
  page,
}) => {
  const prompts: string[] = [];
  page.on('dialog', (dialog) => {
    prompts.push(dialog.message());
    void dialog.dismiss();
  });
  await tasks.launch({ controls: { notificationPermission: 'requestable' } });
  await app.press('Add task');
  expect(prompts).toEqual([]);
  await tasks.chooseInRow('Due date', 'Tomorrow');
  await app.press('Open Settings');
  await expect.poll(() => prompts).toEqual(['Allow notifications?', 'System settings']);
});

test('a task with a due date offers exact alarms until they are allowed', async ({
  app,
  tasks,
}) => {
  await tasks.launch({ controls: { areExactAlarmsDenied: true } });
  await app.openCard('Send revised budget');
  await app.press('Allow');
  await app.setLifecycleState('background');
  await app.setControls({ areExactAlarmsDenied: false });
  await app.setLifecycleState('active');
  await expect(app.getButton('Allow')).toBeHidden();
});
