import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../../components/Dot';
import { useObservable } from '../../../lib/observable';
import { spacing } from '../../../theme/tokens';
import { DurationText } from '../DurationText';
import type { RecordingSession } from '../RecordingSession';

export function ElapsedTime({ session }: { session: RecordingSession }): ReactElement {
  const isRecording = useObservable(session.state) === 'recording';
  const elapsedSec = useObservable(session.elapsedSec);
  return (
    <View style={styles.row}>
      <Dot color={isRecording ? 'danger' : 'secondary'} />
      <DurationText role="timer" variant="label" durationSec={elapsedSec} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
