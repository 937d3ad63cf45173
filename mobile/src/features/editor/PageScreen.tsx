import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import { useListTabsQuery } from '../tabs/tabsApi';
import { DeletedItemState } from '../trash/DeletedItemState';
import { PageEditor } from './PageEditor';
import { useEditorSession } from './useEditorSession';

export function PageScreen({ navigation, route }: ScreenProps<'Page'>): ReactElement {
  const { pageId } = route.params;
  const { t } = useTranslation();
  const pageQuery = useFindPageSummaryQuery(pageId);
  const { data: tabs } = useListTabsQuery();
  const { session, isError, retry } = useEditorSession(pageId);
  const page = pageQuery.currentData;
  const tab = tabs?.find(({ id }) => id === page?.tabId);

  function renderFallback(): ReactElement | null {
    if (page === null) return <DeletedItemState title={t('editor.pageDeleted')} />;
    if (pageQuery.isError) return <ErrorState onRetry={pageQuery.refetch} />;
    return isError ? <ErrorState onRetry={retry} /> : null;
  }

  if (!page || !tab || !session)
    return <FallbackScreen background="surface">{renderFallback()}</FallbackScreen>;
  return (
    <PageEditor
      key={pageId}
      page={page}
      tab={tab}
      session={session}
      onClose={() => navigation.goBack()}
    />
  );
}
