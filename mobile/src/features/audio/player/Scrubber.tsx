import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useObservable } from '../../../lib/observable';
import { useTheme } from '../../../theme/theme';
import { size } from '../../../theme/tokens';
import { DurationText } from '../DurationText';
import type { Player } from './Player';

export function Scrubber({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const status = useObservable(player.status);
  const [dragPositionSec, setDragPositionSec] = useState<number | null>(null);
  const positionSec = dragPositionSec ?? status.positionSec;

  function finishDrag(targetSec: number): void {
    player.seekTo(targetSec);
    setDragPositionSec(null);
  }

  return (
    <View>
      <Slider
        tapToSeek
        accessibilityLabel={t('audio.player.position')}
        aria-valuemin={0}
        aria-valuemax={Math.round(player.durationSec)}
        aria-valuenow={Math.round(positionSec)}
        value={positionSec}
        maximumValue={player.durationSec}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onSlidingStart={setDragPositionSec}
        onValueChange={(value) =>
          setDragPositionSec((current) => (current === null ? null : value))
        }
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
      <View style={styles.times}>
        <DurationText role="timer" variant="captionStrong" durationSec={positionSec} />
        <DurationText variant="caption" color="secondary" durationSec={player.durationSec} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: size.touchTarget },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
});
