import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useServices } from '../../../device/ServicesContext';
import { classifyCopyError, type AttachFailureReason } from '../../attachments/attachFailure';
import { DOCUMENT_SIZE } from '../sketchDoc';
import type { SketchSession } from '../SketchSession';
import { SketchPicture } from './SketchPicture';

/** The same long edge as a photo's. */
const IMAGE_HEIGHT_PX = 2048;
/** An upper bound on the PNG's size: a square image of uncompressed RGB pixels. */
const MAX_IMAGE_BYTES = 3 * IMAGE_HEIGHT_PX ** 2;
const PHOTO_TIMEOUT_MS = 15_000;

export type SaveFailureReason = AttachFailureReason | 'photo' | 'timeout';

interface SketchCaptureProps {
  session: SketchSession;
  /** Receives a temporary PNG file. */
  onCapture: (imageUri: string) => void;
  onFailure: (reason: SaveFailureReason) => void;
}

/**
 * Renders the saved image once, at a size that does not depend on the screen. It waits until every
 * photo is displayed. Mount it behind an opaque view.
 */
export function SketchCapture({ session, onCapture, onFailure }: SketchCaptureProps): ReactElement {
  const { files, viewCapture } = useServices();
  const pictureRef = useRef<View>(null);
  const [hasLayout, setHasLayout] = useState(false);
  const [displayedIds, setDisplayedIds] = useState<string[]>([]);
  const doc = session.model.getDoc();
  const isReady =
    hasLayout && doc.images.every(({ attachmentId }) => displayedIds.includes(attachmentId));

  const capturePicture = useEffectEvent((picture: View) => {
    viewCapture.capturePng(picture).then(onCapture, async (error: unknown) => {
      const { reason } = await classifyCopyError(files, MAX_IMAGE_BYTES, error);
      onFailure(reason);
    });
  });

  const reportTimeout = useEffectEvent(() => onFailure('timeout'));

  useEffect(() => {
    if (isReady && pictureRef.current) {
      capturePicture(pictureRef.current);
      return undefined;
    }
    const timer = setTimeout(() => reportTimeout(), PHOTO_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  return (
    <View style={styles.container} onLayout={() => setHasLayout(true)}>
      <SketchPicture
        ref={pictureRef}
        doc={doc}
        viewport={{ scale: IMAGE_HEIGHT_PX / PixelRatio.get() / DOCUMENT_SIZE.height }}
        getPhotoUri={(id) => session.getPhotoUri(id)}
        onPhotoDisplay={(id) => setDisplayedIds((ids) => [...ids, id])}
        onPhotoError={() => onFailure('photo')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
