import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useObservable } from '../../../lib/observable';
import { useTheme } from '../../../theme/theme';
import type { RecordingSession } from '../RecordingSession';

const HEIGHT = 28;
const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MIN_BAR_LENGTH = 1;

function buildBarsPath(levels: readonly number[]): string {
  const bars = levels.map((level, index) => {
    // The round caps add BAR_WIDTH to each bar's length.
    const length = Math.max(MIN_BAR_LENGTH, Math.round(level * (HEIGHT - BAR_WIDTH)));
    return `M${(index + 0.5) * BAR_PITCH} ${(HEIGHT - length) / 2}v${length}`;
  });
  return bars.join('');
}

/** The most recent levels that fit, as one path: an update changes one native property. */
export function LevelMeter({ session }: { session: RecordingSession }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const levels = useObservable(session.levels);
  const [width, setWidth] = useState(0);
  const firstIndex = Math.max(0, levels.length - Math.floor(width / BAR_PITCH));
  return (
    <View
      role="img"
      aria-label={t('audio.level')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Path
          d={buildBarsPath(levels.slice(firstIndex))}
          stroke={colors.danger}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
