import type { Database } from '@daybinder/mobile/src/db/database';
import {
  getMonthRange,
  shiftDays,
  type LocalDate,
} from '@daybinder/mobile/src/features/calendar/localDate';
import { listTabs } from '@daybinder/mobile/src/features/tabs/tabsRepository';
import { createAllDayDue, createTimedDue } from '@daybinder/mobile/src/features/tasks/dueDate';
import {
  completeTask,
  createTask,
  type NewTask,
} from '@daybinder/mobile/src/features/tasks/tasksRepository';
import { getPageId } from './getPageId';

interface SampleTask extends Omit<NewTask, 'tabId'> {
  pageTitle?: string;
  isCompleted?: boolean;
}

function buildTasksByTabName(today: LocalDate): Record<string, SampleTask[]> {
  return {
    Work: [
      {
        title: 'Send revised budget',
        priority: 'high',
        pageTitle: 'Quarterly planning',
        ...createTimedDue(today, '16:00'),
      },
      {
        title: 'Draft contractor brief',
        priority: 'medium',
        ...createAllDayDue(shiftDays(today, 3)),
      },
      {
        title: 'File expenses',
        notes: 'Include the train tickets from the site visit.',
        priority: 'low',
        pageTitle: 'Year-end review',
        recurRule: 'monthly',
        ...createAllDayDue(getMonthRange(today).lastDate),
      },
      { title: 'Tidy the shared drive', pageTitle: 'Old agenda' },
      { title: 'Renew the domain', isCompleted: true, ...createAllDayDue(shiftDays(today, -2)) },
    ],
    Kitchen: [
      {
        title: 'Confirm worktop order',
        priority: 'high',
        ...createTimedDue(shiftDays(today, -1), '17:00'),
      },
      { title: 'Choose cupboard handles' },
      { title: 'Book the electrician', priority: 'medium', isCompleted: true },
    ],
    Health: [{ title: 'Knee exercises', recurRule: 'daily', ...createAllDayDue(today) }],
    'Renovation of the upstairs guest bedroom': [
      {
        title:
          'Ask the surveyor whether the damp patch behind the fitted wardrobe comes from the gutter or from the chimney, and get a written quote for both repairs before the plasterer starts on the upstairs walls',
        priority: 'medium',
        recurRule: 'monthly',
        recurInterval: 99,
        ...createTimedDue(shiftDays(today, -30), '10:30'),
      },
    ],
  };
}

/** Adds tasks to the sample Tabs that `database` holds. */
export async function seedSampleTasks(database: Database, today: LocalDate): Promise<void> {
  const tasksByTabName = buildTasksByTabName(today);
  for (const tab of await listTabs(database)) {
    for (const { pageTitle, isCompleted, ...fields } of tasksByTabName[tab.name] ?? []) {
      const pageId = pageTitle ? await getPageId(database, pageTitle) : null;
      const id = await createTask(database, { ...fields, tabId: tab.id, pageId });
      if (isCompleted) await completeTask(database, id);
    }
  }
}
