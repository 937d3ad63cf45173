import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorName } from '../theme/theme';
import { iconSize } from '../theme/tokens';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
}

/** A decorative icon. The control around it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'medium',
  color = 'text',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSize[size]} color={colors[color]} />
    </View>
  );
});
