import type { Database } from '../../db/database';
import { createObservable, type Observable } from '../../lib/observable';
import { getPageContent } from '../pages/pagesRepository';
import { EditorSession } from './EditorSession';

/** Holds one session for each page that is open or has unsaved text. */
export interface EditorSessions {
  /** True while the text of a closed page exists in memory only. */
  hasUnsavedClosedPage: Observable<boolean>;
  /** Every `acquire` needs one `release`. */
  acquire: (pageId: string) => Promise<EditorSession>;
  /** Saves the session. If that fails the session is kept, and the next `acquire` returns it. */
  release: (session: EditorSession) => Promise<void>;
  saveAll: () => Promise<void>;
}

export function createEditorSessions(database: Database): EditorSessions {
  const entries = new Map<string, { session: EditorSession; referenceCount: number }>();
  const hasUnsavedClosedPage = createObservable(false);

  function updateUnsavedFlag(): void {
    hasUnsavedClosedPage.set(
      [...entries.values()].some(
        ({ session, referenceCount }) =>
          referenceCount === 0 && session.saveStatus.get() === 'failed',
      ),
    );
  }

  async function saveAll(): Promise<void> {
    await Promise.all([...entries.values()].map(({ session }) => session.save()));
    for (const [pageId, { session, referenceCount }] of entries) {
      if (referenceCount === 0 && session.saveStatus.get() === 'saved') entries.delete(pageId);
    }
    updateUnsavedFlag();
  }

  database.subscribeToCommits((tags) => {
    const isPullOfPages = tags.includes('syncState') && tags.includes('page');
    if (isPullOfPages) for (const { session } of entries.values()) void session.handlePull();
  });

  return {
    hasUnsavedClosedPage,
    async acquire(pageId) {
      const content = await getPageContent(database, pageId);
      const entry = entries.get(pageId) ?? {
        session: new EditorSession(database, pageId, content),
        referenceCount: 0,
      };
      entry.referenceCount += 1;
      entries.set(pageId, entry);
      updateUnsavedFlag();
      return entry.session;
    },
    release(session) {
      const entry = entries.get(session.pageId);
      if (entry) entry.referenceCount -= 1;
      return saveAll();
    },
    saveAll,
  };
}
