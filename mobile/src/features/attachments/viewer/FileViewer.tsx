import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { getTabColour } from '../../../theme/palette';
import { TabAccent } from '../../../theme/TabAccent';
import { RecordingPlayer } from '../../audio/player/RecordingPlayer';
import { MissingFileState } from '../../media/MissingFileState';
import type { Attachment } from '../attachmentsRepository';
import { formatTypeAndSize, getFileType } from '../fileType';
import { toOutgoingFile } from '../toOutgoingFile';
import { useFileUri } from '../useFileUri';
import { PdfContent } from './PdfContent';
import { StateScrollView } from './StateScrollView';
import { SystemViewerButton } from './SystemViewerButton';
import { ViewerFrame } from './ViewerFrame';

interface FileViewerProps {
  attachment: Attachment;
  /** Applies to a recording. */
  shouldAutoplay: boolean;
}

function FileContent({ attachment, shouldAutoplay }: FileViewerProps): ReactElement {
  const { t } = useTranslation();
  const uri = useFileUri(attachment.localUri);
  const fileType = getFileType(attachment.mime);

  if (uri === null) {
    return (
      <StateScrollView>
        <MissingFileState attachment={attachment} />
      </StateScrollView>
    );
  }
  if (attachment.kind === 'audio') {
    return <RecordingPlayer attachment={attachment} uri={uri} shouldAutoplay={shouldAutoplay} />;
  }
  const file = toOutgoingFile(attachment, uri);
  if (fileType.name === 'pdf') return <PdfContent file={file} />;
  return (
    <StateScrollView>
      <TabAccent colour={getTabColour(fileType.accentName)}>
        <EmptyState
          icon={fileType.icon}
          title={t(`attachments.type.${fileType.name}`)}
          message={t('attachments.systemViewer.hint')}
        >
          <SystemViewerButton file={file} label={t('attachments.systemViewer.open')} />
        </EmptyState>
      </TabAccent>
    </StateScrollView>
  );
}

export function FileViewer({ attachment, shouldAutoplay }: FileViewerProps): ReactElement {
  return (
    <ViewerFrame attachment={attachment} subtitle={formatTypeAndSize(attachment)}>
      <FileContent attachment={attachment} shouldAutoplay={shouldAutoplay} />
    </ViewerFrame>
  );
}
