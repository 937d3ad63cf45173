import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const TILE_SIZE = 60;

/** A photo, a sketch and a recording. The two pictures keep their colours in dark mode, as real ones do. */
export function WelcomeAttachments(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <View style={styles.picture}>
        <Svg width="100%" height="100%" viewBox="0 0 60 60">
          <Rect width={60} height={60} fill="#bcd9f2" />
          <Circle cx={45} cy={16} r={6} fill="#fff4d6" />
          <Path d="M0 42 20 20l16 19 8-8 16 16v13H0z" fill="#7f9fbd" />
          <Path d="M0 47c12-8 22-6 32 0s20 4 28-1v14H0z" fill="#41705f" />
        </Svg>
      </View>
      <View style={styles.picture}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 60 60"
          fill="none"
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Rect width={60} height={60} fill="#fffefa" />
          <Path d="M9 13h18v12H9zM33 36h18v12H33z" stroke="#1f2937" />
          <Path d="M28 19c10 0 14 5 14 13m-4-4 4 5 4-5" stroke="#dc2626" />
        </Svg>
      </View>
      <View style={styles.recording}>
        <Icon icon={AudioLines} color="accent" />
        <Text variant="captionStrong" color="accent" allowFontScaling={false}>
          {t('welcome.illustration.recordingLength')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  strip: { height: TILE_SIZE, flexDirection: 'row', gap: spacing.sm, marginTop: spacing.xs },
  picture: {
    width: TILE_SIZE,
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
