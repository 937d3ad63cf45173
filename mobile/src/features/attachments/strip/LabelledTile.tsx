import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { createStylesHook } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, size, spacing } from '../../../theme/tokens';

const MAX_TILE_WIDTH = 220;

interface LabelledTileProps extends TouchableProps {
  leading: ReactNode;
  title: string;
  detail: string;
  detailTrailing?: ReactNode;
}

/** The layout of a tile that has no picture. */
export function LabelledTile({
  leading,
  title,
  detail,
  detailTrailing,
  ...props
}: LabelledTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={styles.tile} {...props}>
      {leading}
      <View style={styles.text}>
        <Text
          variant="captionStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          ellipsizeMode="middle"
        >
          {title}
        </Text>
        <View style={styles.detail}>
          <Text
            variant="caption"
            color="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.text}
          >
            {detail}
          </Text>
          {detailTrailing}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    minHeight: size.thumbnail,
    maxWidth: MAX_TILE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.fill,
    borderRadius: radius.thumbnail,
  },
  text: { flexShrink: 1 },
  detail: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
