import type { LocalDate } from '../calendar/localDate';
import type { Tab } from '../tabs/tabsRepository';
import type { SearchResult } from './searchRepository';

export interface ResultGroup {
  tab: Tab;
  /** Set on the first group of each batch after the first: the newest date of that batch. */
  batchDate: LocalDate | null;
  results: SearchResult[];
}

/**
 * Groups each batch by Tab; the Tab with the newest result comes first. Batches are grouped
 * separately, so that loading more never inserts rows above those that the user is reading.
 */
export function groupResults(batches: SearchResult[][], tabs: Tab[]): ResultGroup[] {
  const groups: ResultGroup[] = [];
  for (const [batchIndex, results] of batches.entries()) {
    const lastGroup = groups.at(-1);
    if (lastGroup && results.every(({ tabId }) => tabId === lastGroup.tab.id)) {
      lastGroup.results.push(...results);
      continue;
    }
    let batchDate = batchIndex > 0 ? (results[0]?.date ?? null) : null;
    for (const tabId of new Set(results.map((result) => result.tabId))) {
      const tab = tabs.find(({ id }) => id === tabId);
      if (!tab) continue;
      const tabResults = results.filter((result) => result.tabId === tabId);
      groups.push({ tab, batchDate, results: tabResults });
      batchDate = null;
    }
  }
  return groups;
}
