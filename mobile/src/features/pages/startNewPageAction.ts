import type { Database } from '../../db/database';
import type { DeviceServices } from '../../device/DeviceServices';
import { i18n } from '../../i18n/i18n';
import type { ScreenRequests, ScreenTarget } from '../../navigation/screenRequests';
import { toLocalDate, type LocalDate } from '../calendar/localDate';
import { findLastUsedTab } from '../tabs/tabsRepository';
import { createPage } from './pagesRepository';

async function createPageInLastUsedTab(database: Database, date: LocalDate): Promise<ScreenTarget> {
  const tab = await findLastUsedTab(database);
  if (!tab) return { screen: 'TabsHome', pop: true };
  return {
    screen: 'Page',
    params: { pageId: await createPage(database, { tabId: tab.id, date }) },
  };
}

/** Handles "New page" in the app icon's menu. Returns the stop function. */
export function startNewPageAction(
  database: Database,
  { quickActions, clock }: DeviceServices,
  screenRequests: ScreenRequests,
): () => void {
  quickActions.registerNewPageAction(i18n.t('pages.emptyDay.action'));
  return quickActions.subscribe(() =>
    screenRequests.enqueue(() => createPageInLastUsedTab(database, toLocalDate(clock.getNow()))),
  );
}
