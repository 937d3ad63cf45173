import { normalizeLine } from '../../lib/normalizeLine';
import type { PageContent } from '../pages/pagesRepository';
import type { Tab } from '../tabs/tabsRepository';

/** A page as the editor shows it, unsaved edits included. */
export interface ExportedPage extends PageContent {
  id: string;
  tab: Pick<Tab, 'name' | 'colour'>;
  formattedDate: string;
}

export function formatCaption({ tab, formattedDate }: ExportedPage): string {
  return `${tab.name} · ${formattedDate}`;
}

/** One line for a subject or a file name. A page with no title is named by its Tab and date. */
export function formatPageName(page: ExportedPage): string {
  return normalizeLine(page.title) || normalizeLine(formatCaption(page));
}
