import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/ActionSheet';
import { MAX_SKETCH_PHOTO_COUNT } from '../../../db/limits';
import type { SourceFile } from '../../../device/files';
import { useServices } from '../../../device/ServicesContext';
import { getFailureReason } from '../../attachments/attachFailure';
import { describeAttachFailure } from '../../attachments/describeAttachFailure';
import { PhotoAccessDialog, type PhotoSource } from '../../attachments/PhotoAccessDialog';
import { useOpenPicker } from '../../attachments/useOpenPicker';
import type { SketchSession } from '../SketchSession';

interface PhotoInsertionHandlers {
  onInserted: (itemId: string) => void;
  onError: (message: string) => void;
}

interface PhotoInsertion {
  isInserting: boolean;
  startInsertion: () => void;
  /** Render it in the screen. */
  photoSheets: ReactElement;
}

/** Asks for a source, opens its picker and places the photos on the sketch. */
export function usePhotoInsertion(
  session: SketchSession,
  { onInserted, onError }: PhotoInsertionHandlers,
): PhotoInsertion {
  const { t } = useTranslation();
  const { files } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const [isInserting, setIsInserting] = useState(false);
  const openPicker = useOpenPicker(session.target.pageId, setDeniedSource);

  /** Reports the limit when it returns false. */
  function checkPhotoCount(): boolean {
    const hasCapacity = session.model.getDoc().images.length < MAX_SKETCH_PHOTO_COUNT;
    if (!hasCapacity) onError(t('sketch.photo.tooMany', { limit: MAX_SKETCH_PHOTO_COUNT }));
    return hasCapacity;
  }

  async function insertPhoto({ uri, name }: SourceFile): Promise<void> {
    try {
      if (checkPhotoCount()) onInserted(await session.insertPhoto(uri));
    } catch (error) {
      onError(describeAttachFailure(name ?? t('sketch.photo.unnamed'), getFailureReason(error)));
    }
    files.discardTemporaryFile(uri);
  }

  async function pickPhotos(source: PhotoSource): Promise<void> {
    const photos = await openPicker(source);
    setIsInserting(true);
    for (const photo of photos) await insertPhoto(photo);
    setIsInserting(false);
  }

  const photoSheets = (
    <>
      {isChoosingSource && (
        <ActionSheet
          title={t('sketch.photo.insert')}
          actions={[
            {
              icon: Camera,
              label: t('attachments.add.camera'),
              onPress: () => pickPhotos('camera'),
            },
            {
              icon: Images,
              label: t('attachments.add.library'),
              onPress: () => pickPhotos('library'),
            },
          ]}
          onClosed={() => setIsChoosingSource(false)}
        />
      )}
      {deniedSource && (
        <PhotoAccessDialog
          deniedSource={deniedSource}
          onUseSource={pickPhotos}
          onClosed={() => setDeniedSource(null)}
        />
      )}
    </>
  );
  return { isInserting, startInsertion: () => setIsChoosingSource(checkPhotoCount()), photoSheets };
}
