import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, size, spacing } from '../../theme/tokens';

const MAX_WIDTH = 200;

/** A Tab drawn as the index tab of a binder, in the accent colour. */
export const IndexTab = memo(function IndexTab({
  name,
  isSelected,
}: {
  name: string;
  isSelected: boolean;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tab, isSelected && styles.selected]}>
      <Text
        variant={isSelected ? 'label' : 'chipStrong'}
        color={isSelected ? 'onAccent' : 'accent'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {name}
      </Text>
    </View>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  tab: {
    minHeight: size.chip,
    minWidth: size.touchTarget,
    maxWidth: MAX_WIDTH,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radius.thumbnail,
    borderTopRightRadius: radius.thumbnail,
    backgroundColor: colors.tint,
  },
  selected: {
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.accent,
  },
}));
