import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDuration } from '../../lib/formatDuration';
import { createStylesHook } from '../../theme/theme';
import { radius, size, spacing } from '../../theme/tokens';

const RECORDING_DURATION_SEC = 1450;

/** A drawn photo, sketch and recording. Like real pictures, the first two ignore the theme. */
export function WelcomeTiles(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 60 60">
          <Path d="M0 0h60v60H0z" fill="#b7d7f0" />
          <Circle cx={45} cy={18} r={7} fill="#fdf3d0" />
          <Path d="M0 44l18-21 12 15 10-9 20 18v13H0z" fill="#7593a8" />
          <Path d="M0 49q15-8 30-2t30-1v14H0z" fill="#3f6f5b" />
        </Svg>
      </View>
      <View style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 60 60"
          fill="none"
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Path d="M0 0h60v60H0z" fill="#fffdf7" />
          <Path d="M9 13h18v13H9zM33 35h18v13H33z" stroke="#1f2937" />
          <Path d="M30 19q11 1 12 11m-4-4l4 5 4-5" stroke="#dc2626" />
        </Svg>
      </View>
      <View style={styles.recording}>
        <Icon icon={AudioLines} color="accent" />
        <Text variant="captionStrong" color="accent" allowFontScaling={false}>
          {formatDuration(RECORDING_DURATION_SEC)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  picture: {
    width: size.thumbnail,
    height: size.thumbnail,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.thumbnail,
  },
  recording: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.fill,
    borderRadius: radius.thumbnail,
  },
}));
