import { openDatabase } from '../src/db/database';
import { serializeBody, type BodyNode } from '../src/features/editor/body';
import { createPage } from '../src/features/pages/pagesRepository';
import { updateSettings } from '../src/features/settings/settingsRepository';
import { createTab } from '../src/features/tabs/tabsRepository';
import { getTabColour } from '../src/theme/palette';
import { createFakeServices } from './fakes/createFakeServices';

export const TODAY = '2027-01-08';

export function buildParagraph(text: string): BodyNode {
  return { type: 'paragraph', content: [{ type: 'text', text }] };
}

/** Opens a notebook that is past Welcome and has one empty Tab, "Work". */
export async function createNotebook() {
  const services = createFakeServices();
  const database = await openDatabase(services);
  await updateSettings(database, { hasSeenWelcome: true });

  const addTab = (name: string) => createTab(database, { name, colour: getTabColour('blue') });
  const workTabId = await addTab('Work');
  const addPage = ({ tabId = workTabId, date = TODAY, title = '', text = 'Text' } = {}) =>
    createPage(database, {
      tabId,
      date,
      content: { title, ...serializeBody([buildParagraph(text)]) },
    });

  return { services, database, tabId: workTabId, addTab, addPage };
}
