import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, spacing } from '../theme/tokens';
import { useIsCompactWindow } from '../theme/useIsCompactWindow';
import { Text } from './Text';

interface HeadlineProps {
  caption: string;
  captionColor?: 'secondary' | 'accent';
  title: string;
  /** Shown at the end of the caption's line, so that `title` has the full width. */
  controls?: ReactElement;
}

/** The serif title at the top of a list, under a short caption. */
export function Headline({
  caption,
  captionColor = 'secondary',
  title,
  controls,
}: HeadlineProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.headline}>
      <View style={controls ? styles.captionWithControls : styles.caption}>
        <Text
          variant={captionColor === 'accent' ? 'captionStrong' : 'caption'}
          color={captionColor}
        >
          {caption}
        </Text>
        {controls && <View style={styles.controls}>{controls}</View>}
      </View>
      <Text role="heading" variant={isCompact ? 'title' : 'display'}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
  caption: { marginTop: spacing.lg, marginBottom: spacing.xs },
  captionWithControls: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    marginTop: spacing.xs,
  },
  controls: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto' },
});
