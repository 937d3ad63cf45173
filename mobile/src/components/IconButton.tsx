import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createStylesHook, type ColorName } from '../theme/theme';
import { radius, size, type iconSize } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  iconSize?: keyof typeof iconSize;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'text',
  iconSize = 'large',
  isOutlined = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...props}
    >
      <Icon icon={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
}));
