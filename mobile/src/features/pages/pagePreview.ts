import { i18n } from '../../i18n/i18n';
import type { PageSummary } from './pageListRepository';

interface PagePreview {
  title: string;
  /** The first line of text that `title` does not already show. */
  firstLine: string | undefined;
}

/** A missing title falls back to the first line. */
export function getPagePreview({
  title,
  excerpt,
}: Pick<PageSummary, 'title' | 'excerpt'>): PagePreview {
  const lines = [title, ...excerpt.split('\n')]
    .map((line) => line.trim())
    .filter((line) => line !== '');
  return { title: lines[0] ?? i18n.t('pages.untitled'), firstLine: lines[1] };
}
