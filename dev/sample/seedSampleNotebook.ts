import { openDatabase, type Transaction } from '@daybinder/mobile/src/db/database';
import type { RowReference } from '@daybinder/mobile/src/db/entities';
import { insertRow, updateRow } from '@daybinder/mobile/src/db/writeRow';
import type { DeviceServices } from '@daybinder/mobile/src/device/DeviceServices';
import { toLocalDate } from '@daybinder/mobile/src/features/calendar/localDate';
import { serializeBody } from '@daybinder/mobile/src/features/editor/body';
import { appendPage } from '@daybinder/mobile/src/features/pages/pagesRepository';
import { updateSettings } from '@daybinder/mobile/src/features/settings/settingsRepository';
import { getTabColour } from '@daybinder/mobile/src/theme/palette';
import { subDays } from 'date-fns/subDays';
import { buildParagraph } from './blocks';
import { EXTREME_TABS, SAMPLE_TABS, type SampleTab } from './sampleTabs';
import { seedSampleAttachments } from './seedSampleAttachments';
import { seedSampleSketches } from './seedSampleSketches';
import { seedSampleTasks } from './seedSampleTasks';

async function applyDeletion(
  transaction: Transaction,
  { entity, id }: RowReference,
  deletedDaysAgo: number | undefined,
): Promise<void> {
  if (deletedDaysAgo === undefined) return;
  await updateRow(transaction, entity, id, {
    deletedAt: subDays(transaction.startedAt, deletedDaysAgo).toISOString(),
  });
}

async function insertTab(
  transaction: Transaction,
  tab: SampleTab,
  sortOrder: number,
): Promise<void> {
  const tabId = transaction.generateId();
  await insertRow(transaction, 'tab', {
    id: tabId,
    name: tab.name,
    colour: getTabColour(tab.accentName),
    sortOrder,
  });
  for (const { daysAgo, title, body, deletedDaysAgo } of tab.pages) {
    const date = toLocalDate(subDays(transaction.startedAt, daysAgo));
    const blocks = body.map((block) => (typeof block === 'string' ? buildParagraph(block) : block));
    const id = await appendPage(transaction, {
      tabId,
      date,
      content: { title, ...serializeBody(blocks) },
    });
    await applyDeletion(transaction, { entity: 'page', id }, deletedDaysAgo);
  }
  await applyDeletion(transaction, { entity: 'tab', id: tabId }, tab.deletedDaysAgo);
}

/** Fills an empty notebook, with dates relative to today. `sampleName` "extreme" adds EXTREME_TABS. */
export async function seedSampleNotebook(
  services: DeviceServices,
  sampleName: string,
): Promise<void> {
  const database = await openDatabase(services);
  const [existingTab] = await database.query('SELECT id FROM tabs LIMIT 1');
  if (!existingTab) {
    const tabs = sampleName === 'extreme' ? [...EXTREME_TABS, ...SAMPLE_TABS] : SAMPLE_TABS;
    await database.runTransaction(async (transaction) => {
      for (const [index, tab] of tabs.entries()) await insertTab(transaction, tab, index);
    });
    await seedSampleTasks(database, toLocalDate(services.clock.getNow()));
    await seedSampleAttachments(database, services, sampleName);
    await seedSampleSketches(database, services, sampleName);
    await updateSettings(database, { hasSeenWelcome: true });
  }
  await database.close();
}
