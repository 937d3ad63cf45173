import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { COMPACT_MAX_FONT_SCALE, size, spacing } from '../../../theme/tokens';
import { getPagePreview } from '../../pages/pagePreview';
import { openRecordingPage } from '../openRecordingPage';
import type { RecordingSession } from '../RecordingSession';
import { useRecordingPage } from '../useRecordingSession';
import { ElapsedTime } from './ElapsedTime';
import { RecorderControls } from './RecorderControls';

const SINGLE_LINE = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };

/** Shows the recording on other screens, and leads back to its page. */
export function CompactRecorderBar({ session }: { session: RecordingSession }): ReactElement {
  const { t } = useTranslation();
  const { screenRequests } = useRuntime();
  const stateLabel = t(`audio.state.${useObservable(session.state)}`);
  const page = useRecordingPage();
  const title = page ? getPagePreview(page).title : t('pages.untitled');
  return (
    <View role="group" aria-label={t('audio.recorder')} style={styles.bar}>
      <Touchable
        aria-label={t('audio.returnToPage', { state: stateLabel, title })}
        onPress={() => openRecordingPage(screenRequests, session.recording.pageId)}
        style={styles.link}
      >
        <ElapsedTime session={session} />
        <View style={styles.labels}>
          <Text variant="captionStrong" color="danger" {...SINGLE_LINE}>
            {stateLabel}
          </Text>
          <Text variant="caption" {...SINGLE_LINE}>
            {title}
          </Text>
        </View>
      </Touchable>
      <RecorderControls session={session} isStripVisible={false} diameter={size.chip} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  link: {
    flex: 1,
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.xl,
  },
  labels: { flex: 1 },
});
