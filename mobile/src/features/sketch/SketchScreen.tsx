import { skipToken } from '@reduxjs/toolkit/query';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import PenOff from 'lucide-react-native/icons/pen-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { MediaSkeleton } from '../../components/MediaSkeleton';
import { FallbackScreen } from '../../navigation/FallbackScreen';
import type { ScreenProps } from '../../navigation/routes';
import { TabAccent } from '../../theme/TabAccent';
import { DownloadState } from '../media/DownloadState';
import { useFindDownloadablePhotoQuery } from '../media/mediaApi';
import { useFindPageSummaryQuery } from '../pages/pagesApi';
import { useListTabsQuery } from '../tabs/tabsApi';
import { DeletedItemState } from '../trash/DeletedItemState';
import { SketchEditor } from './editor/SketchEditor';
import { useDiscardSketchDraftMutation } from './sketchApi';
import { useSketchLoad } from './useSketchLoad';

export function SketchScreen({ route, navigation }: ScreenProps<'Sketch'>): ReactElement {
  const { t } = useTranslation();
  const target = route.params;
  const { result, reloadSketch } = useSketchLoad(target);
  const [discardDraft] = useDiscardSketchDraftMutation();
  const { data: page } = useFindPageSummaryQuery(target.pageId);
  const tab = useListTabsQuery().data?.find(({ id }) => id === page?.tabId);
  const photoQuery = useFindDownloadablePhotoQuery(target.attachmentId ?? skipToken);
  const backButton = <Button label={t('sketch.goBack')} onPress={() => navigation.goBack()} />;

  function renderFallback(): ReactElement {
    switch (result.status) {
      case 'deleted':
        return <DeletedItemState title={t('attachments.viewer.deleted')} />;
      case 'incomplete':
        if (photoQuery.data)
          return <DownloadState key={photoQuery.data.id} attachment={photoQuery.data} />;
        return (
          <EmptyState
            icon={CloudDownload}
            title={t('sketch.incomplete.title')}
            message={t('sketch.incomplete.message')}
          >
            {backButton}
          </EmptyState>
        );
      case 'damaged':
        return (
          <EmptyState
            icon={PenOff}
            title={t('sketch.damaged.title')}
            message={t(`sketch.damaged.message.${result.origin}`)}
          >
            {result.origin === 'draft' ? (
              <Button
                variant="danger"
                label={t('sketch.damaged.discardDraft')}
                onPress={() => void discardDraft(target)}
              />
            ) : (
              backButton
            )}
          </EmptyState>
        );
      case 'failed':
        return <ErrorState onRetry={reloadSketch} />;
      default:
        return <MediaSkeleton />;
    }
  }

  return (
    <TabAccent colour={tab?.colour}>
      {result.status === 'ready' ? (
        <SketchEditor target={target} initialSketch={result} />
      ) : (
        <FallbackScreen>{renderFallback()}</FallbackScreen>
      )}
    </TabAccent>
  );
}
