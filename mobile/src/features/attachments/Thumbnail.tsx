import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { createStylesHook } from '../../theme/theme';
import { radius, size } from '../../theme/tokens';

interface ThumbnailProps {
  /** Null shows that the file is not on this device. */
  uri: string | null;
  edgeLength?: number;
}

/** A square crop of an image. */
export function Thumbnail({ uri, edgeLength = size.thumbnail }: ThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, { width: edgeLength, height: edgeLength }]}>
      {uri === null ? (
        <Icon icon={CloudOff} color="secondary" />
      ) : (
        // Decoded at the size of the frame. A disk cache would keep a copy after a purge.
        <Image
          enforceEarlyResizing
          cachePolicy="memory"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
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
