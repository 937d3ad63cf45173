import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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
  return (
    <View aria-hidden style={[styles.frame, { width: edgeLength, height: edgeLength }]}>
      {uri === null ? (
        placeholder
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
