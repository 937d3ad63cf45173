import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { useIsCompactWindow } from '../theme/useIsCompactWindow';
import { Text } from './Text';

interface HeadlineProps {
  caption: string;
  captionColor?: 'secondary' | 'accent';
  title: string;
  trailing?: ReactNode;
}

/** The serif title at the top of a list, under a short caption. */
export function Headline({
  caption,
  captionColor = 'secondary',
  title,
  trailing,
}: HeadlineProps): ReactElement {
  const isCompact = useIsCompactWindow();
  return (
    <View style={styles.headline}>
      <View style={styles.text}>
        <Text
          variant={captionColor === 'accent' ? 'captionStrong' : 'caption'}
          color={captionColor}
        >
          {caption}
        </Text>
        <Text role="heading" variant={isCompact ? 'title' : 'display'}>
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  text: { flex: 1, gap: spacing.xs },
});
