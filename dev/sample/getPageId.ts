import type { Database } from '@daybinder/mobile/src/db/database';

export async function getPageId(database: Database, title: string): Promise<string> {
  const [page] = await database.query<{ id: string }>('SELECT id FROM pages WHERE title = ?', [
    title,
  ]);
  if (!page) throw new Error(`no sample page has the title "${title}"`);
  return page.id;
}
