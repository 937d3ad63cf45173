import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { EmptyState } from '../../../components/EmptyState';
import { spacing } from '../../../theme/tokens';
import type { Attachment } from '../attachmentsRepository';
import { useFileUri } from '../useFileUri';

export function GalleryImage({ image }: { image: Attachment }): ReactElement | null {
  const { t } = useTranslation();
  const uri = useFileUri(image.localUri);
  const windowSize = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState(windowSize.width / windowSize.height);
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (uri === null) return null;
  if (uri === failedUri) {
    return (
      <View style={{ width: windowSize.width, paddingHorizontal: spacing.lg }}>
        <EmptyState
          icon={ImageOff}
          title={t('attachments.damagedImage.title')}
          message={t('attachments.damagedImage.message')}
        />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={image.name}
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      // Zooming needs every pixel.
      allowDownscaling={false}
      // The gallery limits panning to this size.
      style={fitContainer(aspectRatio, windowSize)}
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      onError={() => setFailedUri(uri)}
    />
  );
}
