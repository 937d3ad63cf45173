import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../../components/ErrorState';
import { MediaSkeleton } from '../../../components/MediaSkeleton';
import { FallbackScreen } from '../../../navigation/FallbackScreen';
import type { ScreenProps } from '../../../navigation/routes';
import { DeletedItemState } from '../../trash/DeletedItemState';
import { useListAttachmentsOfSamePageQuery } from '../attachmentsApi';
import type { Attachment } from '../attachmentsRepository';
import { FileViewer } from './FileViewer';
import { ImageViewer } from './ImageViewer';

function isImage({ kind }: Attachment): boolean {
  return kind === 'photo' || kind === 'sketch';
}

export function AttachmentScreen({ route }: ScreenProps<'Attachment'>): ReactElement {
  const { t } = useTranslation();
  const {
    currentData: attachments,
    isError,
    refetch,
  } = useListAttachmentsOfSamePageQuery(route.params.attachmentId);
  const [visibleId, setVisibleId] = useState(route.params.attachmentId);
  const attachment = attachments?.find(({ id }) => id === visibleId);

  if (!attachments) {
    return (
      <FallbackScreen>
        {isError ? <ErrorState onRetry={refetch} /> : <MediaSkeleton />}
      </FallbackScreen>
    );
  }
  if (!attachment) {
    return (
      <FallbackScreen>
        <DeletedItemState title={t('attachments.viewer.deleted')} />
      </FallbackScreen>
    );
  }
  if (!isImage(attachment))
    return (
      <FileViewer attachment={attachment} shouldAutoplay={route.params.shouldAutoplay ?? false} />
    );
  return (
    <ImageViewer
      images={attachments.filter(isImage)}
      visibleImage={attachment}
      onVisibleIdChange={setVisibleId}
    />
  );
}
