import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme, type ColorName } from '../../theme/theme';
import { radius } from '../../theme/tokens';

const GLYPH_SCALE = 0.4;

interface TransportGlyphProps {
  icon: LucideIcon;
  color?: ColorName;
  background: ColorName;
  diameter: number;
}

/** A solid play, pause or stop symbol on a circle. The control around it carries the label. */
export function TransportGlyph({
  icon: Glyph,
  color = 'onAccent',
  background,
  diameter,
}: TransportGlyphProps): ReactElement {
  const { colors } = useTheme();
  const circleStyle = { width: diameter, height: diameter, backgroundColor: colors[background] };
  return (
    <View aria-hidden style={[styles.circle, circleStyle]}>
      <Glyph size={Math.round(diameter * GLYPH_SCALE)} color={colors[color]} fill={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
