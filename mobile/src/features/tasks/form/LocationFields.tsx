import { skipToken } from '@reduxjs/toolkit/query/react';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Folder from 'lucide-react-native/icons/folder';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dot } from '../../../components/Dot';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useStackNavigation } from '../../../navigation/routes';
import { getPagePreview } from '../../pages/pagePreview';
import { useFindPageSummaryQuery } from '../../pages/pagesApi';
import { useListTabsQuery } from '../../tabs/tabsApi';
import { PagePickerSheet } from './PagePickerSheet';
import { TabPickerSheet } from './TabPickerSheet';
import { useFormSheet } from './useFormSheet';
import type { TaskFieldsProps } from './useTaskDraft';

/** The task's Tab and its linked page. */
export function LocationFields({ fields, onChange }: TaskFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: tabs = [] } = useListTabsQuery();
  const { currentData: page } = useFindPageSummaryQuery(fields.pageId ?? skipToken);
  const [openSheet, setOpenSheet] = useFormSheet<'tab' | 'page'>();
  const clearSheet = (): void => setOpenSheet(null);

  function describeLink(): string | undefined {
    if (fields.pageId === null) return t('tasks.link.none');
    if (page === null) return t('tasks.link.deleted');
    return page && getPagePreview(page).title;
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Folder}
          label={t('tabs.tab')}
          valueLeading={<Dot />}
          value={tabs.find(({ id }) => id === fields.tabId)?.name}
          onPress={() => setOpenSheet('tab')}
        />
        <ListRow
          icon={NotebookText}
          label={t('tasks.link.title')}
          value={describeLink()}
          onPress={() => setOpenSheet('page')}
        />
        {page && (
          <ListRow
            icon={ArrowUpRight}
            color="accent"
            label={t('tasks.link.open')}
            trailing={null}
            onPress={() => navigation.navigate('Page', { pageId: page.id })}
          />
        )}
      </RowGroup>
      {openSheet === 'tab' && (
        <TabPickerSheet
          tabs={tabs}
          selectedTabId={fields.tabId}
          onSelect={(tabId) => onChange({ tabId })}
          onClosed={clearSheet}
        />
      )}
      {openSheet === 'page' && (
        <PagePickerSheet
          tabs={tabs}
          selectedPageId={fields.pageId}
          onSelect={(pageId) => onChange({ pageId })}
          onClosed={clearSheet}
        />
      )}
    </>
  );
}
