import type { ReactElement } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { useSketchAction } from '../../sketch/useSketchAction';
import type { Attachment } from '../attachmentsRepository';
import { useAttachmentActions } from '../useAttachmentActions';

interface TileMenuProps {
  attachment: Attachment;
  onRename: (attachment: Attachment) => void;
  onClosed: () => void;
}

export function TileMenu({ attachment, onRename, onClosed }: TileMenuProps): ReactElement {
  const sketchAction = useSketchAction(attachment, 'push');
  const actions = useAttachmentActions(attachment, { onRename: () => onRename(attachment) });
  return (
    <ActionSheet title={attachment.name} actions={[sketchAction, ...actions]} onClosed={onClosed} />
  );
}
