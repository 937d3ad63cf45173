import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useObservable } from '../../../lib/observable';
import { createStylesHook } from '../../../theme/theme';
import { COMPACT_MAX_FONT_SCALE, radius, size, spacing } from '../../../theme/tokens';
import type { RecordingSession } from '../RecordingSession';
import { ElapsedTime } from './ElapsedTime';
import { LevelMeter } from './LevelMeter';
import { RecorderControls } from './RecorderControls';

interface RecorderBarProps {
  session: RecordingSession;
  isStripVisible: boolean;
}

export function RecorderBar({ session, isStripVisible }: RecorderBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = useObservable(session.state);
  return (
    <View role="group" aria-label={t('audio.recorder')} style={styles.bar}>
      <ElapsedTime session={session} />
      <View style={styles.status}>
        {state === 'recording' ? (
          <LevelMeter session={session} />
        ) : (
          <Text
            aria-live="polite"
            variant="chipStrong"
            color="danger"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.stateLabel}
          >
            {t(`audio.state.${state}`)}
          </Text>
        )}
      </View>
      <RecorderControls
        session={session}
        isStripVisible={isStripVisible}
        diameter={size.touchTarget}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: (size.header - size.touchTarget) / 2,
    backgroundColor: colors.dangerTint,
    borderRadius: radius.round,
  },
  status: { flex: 1 },
  stateLabel: { textAlign: 'center' },
}));
