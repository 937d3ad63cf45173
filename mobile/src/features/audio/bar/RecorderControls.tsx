import Circle from 'lucide-react-native/icons/circle';
import Pause from 'lucide-react-native/icons/pause';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { size, spacing } from '../../../theme/tokens';
import type { RecordingSession } from '../RecordingSession';
import { TransportGlyph } from '../TransportGlyph';

interface RecorderControlsProps {
  session: RecordingSession;
  /** Without the strip no new tile shows the save, so a toast confirms it. */
  isStripVisible: boolean;
  diameter: number;
}

export function RecorderControls({
  session,
  isStripVisible,
  diameter,
}: RecorderControlsProps): ReactElement {
  const { t } = useTranslation();
  const { recorder, toasts } = useRuntime();
  const state = useObservable(session.state);
  const isPaused = state === 'paused' || state === 'interrupted';
  // A focusable button would take focus from the text and close the keyboard.
  const buttonProps = { focusable: false, disabled: state === 'stopped', style: styles.button };

  async function stopRecording(): Promise<void> {
    const isSaved = await recorder.stopRecording();
    if (isSaved && !isStripVisible) toasts.show({ message: t('audio.saved') });
  }

  return (
    <View style={styles.controls}>
      <Touchable
        {...buttonProps}
        aria-label={t(isPaused ? 'audio.resume' : 'audio.pause')}
        onPress={() => (isPaused ? recorder.resumeRecording() : session.pause())}
      >
        <TransportGlyph
          icon={isPaused ? Circle : Pause}
          color={isPaused ? 'danger' : 'text'}
          background="surface"
          diameter={diameter}
        />
      </Touchable>
      <Touchable {...buttonProps} aria-label={t('audio.stop')} onPress={() => void stopRecording()}>
        <TransportGlyph icon={Square} background="danger" diameter={diameter} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: spacing.sm },
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
