import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/ErrorState';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import { PageEditor, type PageEditorProps } from '../editor/PageEditor';
import { useCloseWhenErased } from '../editor/useCloseWhenErased';
import { useEditorSession } from '../editor/useEditorSession';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import { useListTabsQuery } from '../tabs/tabsApi';
import { DeletedItemState } from '../trash/DeletedItemState';

interface EditorPaneProps extends Omit<PageEditorProps, 'page' | 'tab' | 'session'> {
  pageId: string;
}

/** Loads a page and shows its editor. */
export function EditorPane({ pageId, ...editorProps }: EditorPaneProps): ReactElement {
  const { t } = useTranslation();
  const pageQuery = useFindPageSummaryQuery(pageId);
  const { data: tabs } = useListTabsQuery();
  const { session, isError, retry } = useEditorSession(pageId);
  useCloseWhenErased(session, editorProps.onClose);
  const page = pageQuery.currentData;
  const tab = tabs?.find(({ id }) => id === page?.tabId);

  function renderFallback(): ReactElement | null {
    if (page === null) return <DeletedItemState title={t('editor.pageDeleted')} />;
    if (pageQuery.isError) return <ErrorState onRetry={pageQuery.refetch} />;
    return isError ? <ErrorState onRetry={retry} /> : null;
  }

  if (!page || !tab || !session) {
    return (
      <FallbackScreen background="surface" headerLeading={editorProps.headerLeading}>
        {renderFallback()}
      </FallbackScreen>
    );
  }
  return <PageEditor key={pageId} page={page} tab={tab} session={session} {...editorProps} />;
}
