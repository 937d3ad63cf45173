import Files from 'lucide-react-native/icons/files';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { PageSummary } from '../pages/pageListRepository';
import { useListPagesByDateQuery } from '../pages/pagesApi';

interface ConflictCopyBannerProps {
  page: PageSummary;
  isTyping: boolean;
  onOpenPage: (pageId: string) => void;
}

/**
 * Links a page to its Conflict copy on the same day. While the user types, it shows only a copy
 * that arrived since the page opened, because that pull may have replaced the text on screen.
 */
export function ConflictCopyBanner({
  page,
  isTyping,
  onOpenPage,
}: ConflictCopyBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: dayPages } = useListPagesByDateQuery({ tabId: page.tabId, date: page.date });
  const copyIds = dayPages
    ?.filter(({ conflictOfPageId }) => conflictOfPageId === page.id)
    .map(({ id }) => id);
  const [initialCopyIds, setInitialCopyIds] = useState(copyIds);
  if (copyIds && !initialCopyIds) setInitialCopyIds(copyIds);

  const newCopyId = copyIds?.find((id) => !initialCopyIds?.includes(id));
  const copyId = isTyping ? newCopyId : (newCopyId ?? copyIds?.[0]);
  if (copyId === undefined) return null;
  return (
    <Banner
      color="accent"
      icon={Files}
      message={t('sync.conflict.hasCopy')}
      action={{ label: t('sync.conflict.openCopy'), onPress: () => onOpenPage(copyId) }}
    />
  );
}
