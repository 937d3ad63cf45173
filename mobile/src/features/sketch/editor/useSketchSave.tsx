import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../device/ServicesContext';
import { useRuntime } from '../../../startup/runtime';
import { getFailureReason } from '../../attachments/attachFailure';
import { SketchCapture, type SaveFailureReason } from '../canvas/SketchCapture';
import type { SketchSession } from '../SketchSession';

interface SaveHandlers {
  onSaved: () => void;
  onError: (message: string) => void;
}

interface SketchSave {
  isSaving: boolean;
  startSave: () => void;
  /** Render it behind the screen's content. */
  captureView: ReactElement | false;
}

/** Renders the image, then stores the sketch. */
export function useSketchSave(
  session: SketchSession,
  { onSaved, onError }: SaveHandlers,
): SketchSave {
  const { t } = useTranslation();
  const { files } = useServices();
  const { toasts } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);

  function reportFailure(reason: SaveFailureReason): void {
    const hasOwnMessage = reason === 'diskFull' || reason === 'photo';
    setIsSaving(false);
    onError(t(`sketch.saveFailed.${hasOwnMessage ? reason : 'other'}`));
  }

  async function storeImage(imageUri: string): Promise<void> {
    try {
      const { pageId } = await session.saveSketch(imageUri);
      if (pageId !== session.target.pageId) toasts.show({ message: t('sketch.savedToRecovered') });
      onSaved();
    } catch (error) {
      reportFailure(getFailureReason(error));
    }
    files.discardTemporaryFile(imageUri);
  }

  const captureView = isSaving && (
    <SketchCapture
      session={session}
      onCapture={(imageUri) => void storeImage(imageUri)}
      onFailure={reportFailure}
    />
  );
  return { isSaving, startSave: () => setIsSaving(true), captureView };
}
