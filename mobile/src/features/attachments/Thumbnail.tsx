import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';

interface ThumbnailProps {
  uri: string | null;
  /** Shown if `uri` is null. */
  placeholder?: ReactNode;
  edgeLength?: number;
}

/** A square crop of an image. */
export function Thumbnail({
  uri,
  placeholder,
  edgeLength = size.thumbnail,
}: ThumbnailProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);

  function renderContent(): ReactNode {
    if (uri === null) return placeholder;
    if (uri === failedUri) return <Icon icon={ImageOff} size="large" color="secondary" />;
    // Decoded at the size of the frame. A disk cache would keep a copy after a purge.
    return (
      <Image
        enforceEarlyResizing
        cachePolicy="memory"
        source={{ uri }}
        style={StyleSheet.absoluteFill}
        onError={() => setFailedUri(uri)}
      />
    );
  }

  return (
    <View aria-hidden style={[styles.frame, { width: edgeLength, height: edgeLength }]}>
      {renderContent()}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
  },
}));
