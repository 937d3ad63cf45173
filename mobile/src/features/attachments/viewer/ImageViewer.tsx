import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../../components/IconButton';
import { APP_ACCENT } from '../../../theme/palette';
import { getTheme, ThemeContext } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { MissingFileState } from '../../media/MissingFileState';
import type { Attachment } from '../attachmentsRepository';
import { formatFileSize } from '../formatFileSize';
import { useFileUri } from '../useFileUri';
import { GalleryImage } from './GalleryImage';
import { StateScrollView } from './StateScrollView';
import { ViewerFrame } from './ViewerFrame';

const MAX_ZOOM_SCALE = 4;
/** The visible image and its two neighbours. */
const MOUNTED_IMAGE_COUNT = 3;

interface ImageViewerProps {
  images: Attachment[];
  visibleImage: Attachment;
  onVisibleIdChange: (id: string) => void;
}

/** Shows a page's images full screen, always on a dark background. A tap hides the bars. */
export function ImageViewer({
  images,
  visibleImage,
  onVisibleIdChange,
}: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const galleryRef = useRef<GalleryRefType>(null);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const isMissing = useFileUri(visibleImage.localUri) === null;
  const ids = images.map(({ id }) => id);
  const index = ids.indexOf(visibleImage.id);
  const position = t('attachments.viewer.position', { number: index + 1, total: ids.length });
  const fileSize = formatFileSize(visibleImage.sizeBytes);

  const stepButtons = (
    <>
      <IconButton
        icon={ChevronLeft}
        label={t('attachments.viewer.previous')}
        disabled={index === 0}
        onPress={() => galleryRef.current?.setIndex(index - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('attachments.viewer.next')}
        disabled={index === ids.length - 1}
        onPress={() => galleryRef.current?.setIndex(index + 1)}
      />
    </>
  );
  const gallery = (
    <Gallery
      // The gallery tracks an index, which an added or removed image would shift.
      key={ids.join()}
      ref={galleryRef}
      data={images}
      initialIndex={index}
      keyExtractor={({ id }) => id}
      renderItem={(image) => <GalleryImage image={image} />}
      windowSize={MOUNTED_IMAGE_COUNT}
      maxScale={MAX_ZOOM_SCALE}
      gap={spacing.lg}
      tapOnEdgeToItem={false}
      onTap={() => setAreBarsHidden((areHidden) => !areHidden)}
      onIndexChange={(nextIndex) => onVisibleIdChange(ids[nextIndex] ?? visibleImage.id)}
    />
  );
  return (
    <ThemeContext value={getTheme('dark', APP_ACCENT)}>
      {isFocused && <StatusBar style="light" />}
      <ViewerFrame
        attachment={visibleImage}
        subtitle={ids.length > 1 ? `${position} · ${fileSize}` : fileSize}
        headerTrailing={ids.length > 1 && stepButtons}
        backdrop={gallery}
        areBarsHidden={areBarsHidden}
      >
        {/* Not a gallery item, because the gallery's gesture layer would cover its buttons. */}
        {isMissing && (
          <StateScrollView>
            <MissingFileState key={visibleImage.id} attachment={visibleImage} />
          </StateScrollView>
        )}
      </ViewerFrame>
    </ThemeContext>
  );
}
