import type { ReactNode } from 'react';
import type { Tab } from '../tabs/tabsRepository';
import type { PageLocation } from './pagesRepository';

/** What the Day view and the timeline receive from the pane that shows them. */
export interface PageListProps {
  tabs: Tab[];
  /** The Tab of `location`. */
  tab: Tab;
  location: PageLocation;
  /** The page in the editor beside the list. */
  openPageId: string | undefined;
  headerLeading: ReactNode;
  headerTrailing: ReactNode;
  onLocationChange: (changes: Partial<PageLocation>) => void;
  onOpenPage: (pageId: string) => void;
}
