import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useObservable } from '../../../lib/observable';
import { useTheme } from '../../../theme/theme';
import { size, spacing } from '../../../theme/tokens';
import { TransportGlyph } from '../TransportGlyph';
import { SKIP_SEC, type Player } from './Player';

const PLAY_BUTTON_DIAMETER = 72;
const SKIP_ICON_STROKE_WIDTH = 1.25;
const SKIPS = {
  skipBack: { Glyph: RotateCcw, offsetSec: -SKIP_SEC },
  skipForward: { Glyph: RotateCw, offsetSec: SKIP_SEC },
};

function SkipButton({ player, name }: { player: Player; name: keyof typeof SKIPS }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Glyph, offsetSec } = SKIPS[name];
  return (
    <Touchable
      aria-label={t(`audio.player.${name}`, { seconds: SKIP_SEC })}
      onPress={() => player.skipBy(offsetSec)}
    >
      <Glyph size={size.touchTarget} strokeWidth={SKIP_ICON_STROKE_WIDTH} color={colors.text} />
      <View style={styles.skipLabel}>
        <Text variant="captionStrong" allowFontScaling={false}>
          {SKIP_SEC}
        </Text>
      </View>
    </Touchable>
  );
}

interface TransportControlsProps {
  player: Player;
  canPlay: boolean;
}

export function TransportControls({ player, canPlay }: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const isPlaying = useObservable(player.status).state === 'playing';
  return (
    <View style={styles.controls}>
      <SkipButton player={player} name="skipBack" />
      <Touchable
        aria-label={t(isPlaying ? 'audio.player.pause' : 'audio.player.play')}
        disabled={!canPlay}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      >
        <TransportGlyph
          icon={isPlaying ? Pause : Play}
          background="accent"
          diameter={PLAY_BUTTON_DIAMETER}
        />
      </Touchable>
      <SkipButton player={player} name="skipForward" />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
  },
  skipLabel: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
