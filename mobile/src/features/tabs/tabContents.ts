import { i18n } from '../../i18n/i18n';

/** Returns "3 pages" and "1 task", without a count that is zero. */
export function listTabContents({
  pageCount,
  taskCount,
}: {
  pageCount: number;
  taskCount: number;
}): string[] {
  return [
    ...(pageCount > 0 ? [i18n.t('tabs.pageCount', { count: pageCount })] : []),
    ...(taskCount > 0 ? [i18n.t('tasks.count', { count: taskCount })] : []),
  ];
}
