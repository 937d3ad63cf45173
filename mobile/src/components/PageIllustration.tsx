import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme/theme';

const DIAMETER = 128;

interface PageIllustrationProps {
  icon?: LucideIcon | undefined;
  scale?: number;
}

/** A tabbed page in the accent colour, showing `icon` or ruled lines. */
export function PageIllustration({ icon: Glyph, scale = 1 }: PageIllustrationProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={DIAMETER * scale}
        height={DIAMETER * scale}
        viewBox={`0 0 ${DIAMETER} ${DIAMETER}`}
      >
        <Circle cx={64} cy={64} r={64} fill={colors.tint} />
        <Rect x={90} y={28} width={16} height={20} rx={5} fill={colors.accent} />
        <Rect
          x={31}
          y={19}
          width={66}
          height={88}
          rx={9}
          fill={colors.surface}
          stroke={colors.accent}
          strokeWidth={2}
        />
        {!Glyph && (
          <>
            <Circle cx={49} cy={40} r={7} fill={colors.accent} />
            <Path
              d="M44 63h40M44 75h40M44 87h24"
              stroke={colors.border}
              strokeWidth={4}
              strokeLinecap="round"
            />
          </>
        )}
      </Svg>
      {Glyph && (
        <View style={styles.icon}>
          <Glyph size={32 * scale} strokeWidth={1.75} color={colors.accent} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', transform: [{ rotate: '-5deg' }] },
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
