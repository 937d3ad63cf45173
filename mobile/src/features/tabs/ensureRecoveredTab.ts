import type { Transaction } from '../../db/database';
import { getTabColour } from '../../theme/palette';
import { appendTab, listTabs } from './tabsRepository';

/** Not translated, because the server finds the Tab by this name. */
const RECOVERED_TAB_NAME = 'Recovered';

/** Returns the id of the live Tab for content whose page was purged, and creates it if needed. */
export async function ensureRecoveredTab(transaction: Transaction): Promise<string> {
  const existingTab = (await listTabs(transaction)).find(({ name }) => name === RECOVERED_TAB_NAME);
  if (existingTab) return existingTab.id;
  return appendTab(transaction, { name: RECOVERED_TAB_NAME, colour: getTabColour('slate') });
}
