import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import { DeletedItemState } from '../trash/DeletedItemState';

/** Renders nothing if the open page went with the Tab, because its pane shows the same state. */
export function DeletedTabState({
  openPageId,
}: {
  openPageId: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { currentData: openPage } = useFindPageSummaryQuery(openPageId ?? skipToken);
  return openPage === null ? null : <DeletedItemState title={t('pages.tabDeleted')} />;
}
