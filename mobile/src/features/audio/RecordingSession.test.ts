import { createActiveRecording } from '../../../test/recording';
import { MAX_RECORDING_BYTES, MIN_FREE_BYTES } from './recordingLimits';

const THREE_HOURS_SEC = 10_800;

async function createInterruptedRecording() {
  const recording = await createActiveRecording();
  recording.capture.setState('paused');
  recording.advanceClockAndPoll(60);
  return recording;
}

describe('recording', () => {
  test('counts the elapsed time', async () => {
    const { session, advanceClockAndPoll } = await createActiveRecording();
    advanceClockAndPoll(55);
    expect(session.elapsedSec.get()).toBe(65);
  });

  test('feeds the level meter', async () => {
    const { session } = await createActiveRecording();
    expect(session.levels.get().at(-1)).toBeCloseTo(0.8);
  });

  test('includes the time during which no timer ran', async () => {
    const { recorder, advanceClock, listRows } = await createActiveRecording();
    advanceClock(60);
    await recorder.stopRecording();
    expect(await listRows()).toMatchObject([{ durationSec: 70 }]);
  });

  test('pause stops the elapsed time', async () => {
    const { session, advanceClockAndPoll } = await createActiveRecording();
    session.pause();
    advanceClockAndPoll(60);
    expect([session.state.get(), session.elapsedSec.get()]).toEqual(['paused', 10]);
  });
});

describe('paused', () => {
  test('resume continues from the elapsed time', async () => {
    const { session, recorder, advanceClockAndPoll } = await createActiveRecording();
    session.pause();
    advanceClockAndPoll(60);
    recorder.resumeRecording();
    advanceClockAndPoll(5);
    expect([session.state.get(), session.elapsedSec.get()]).toEqual(['recording', 15]);
  });

  test('stop saves', async () => {
    const { session, recorder, listRows } = await createActiveRecording();
    session.pause();
    await recorder.stopRecording();
    expect(await listRows()).toMatchObject([{ durationSec: 10 }]);
  });

  test('a capture that the system resumes is paused again', async () => {
    const { session, capture, advanceClockAndPoll } = await createActiveRecording();
    session.pause();
    capture.setState('recording');
    advanceClockAndPoll(0);
    expect([session.state.get(), capture.getState()]).toEqual(['paused', 'paused']);
  });
});

describe('interrupted', () => {
  test('a call stops the elapsed time', async () => {
    const { session } = await createInterruptedRecording();
    expect([session.state.get(), session.elapsedSec.get()]).toEqual(['interrupted', 10]);
  });

  test('the end of the call resumes', async () => {
    const { session, capture, advanceClockAndPoll } = await createInterruptedRecording();
    capture.setState('recording');
    advanceClockAndPoll(5);
    expect([session.state.get(), session.elapsedSec.get()]).toEqual(['recording', 15]);
  });

  test('the user can resume', async () => {
    const { session, capture, recorder } = await createInterruptedRecording();
    recorder.resumeRecording();
    expect([session.state.get(), capture.getState()]).toEqual(['recording', 'recording']);
  });

  test('resume during the call is refused with a notice', async () => {
    const { session, recorder, services } = await createInterruptedRecording();
    services.microphone.isInUse = true;
    recorder.resumeRecording();
    expect(session.state.get()).toBe('interrupted');
    expect(recorder.notice.get()).toBe('microphoneUnavailable');
  });

  test('the end of the call clears the notice of a refused resume', async () => {
    const { capture, recorder, advanceClockAndPoll } = await createInterruptedRecording();
    recorder.notice.set('microphoneUnavailable');
    capture.setState('recording');
    advanceClockAndPoll(1);
    expect(recorder.notice.get()).toBeNull();
  });

  test('stop saves', async () => {
    const { recorder, listRows } = await createInterruptedRecording();
    await recorder.stopRecording();
    expect(await listRows()).toMatchObject([{ durationSec: 10 }]);
  });
});

describe('stopped', () => {
  test('ignores resume', async () => {
    const { session, capture, recorder } = await createActiveRecording();
    await recorder.stopRecording();
    session.resume();
    expect([session.state.get(), capture.getState()]).toEqual(['stopped', 'ended']);
  });
});

describe('an automatic stop saves and gives its reason', () => {
  async function waitForOutcome(recording: Awaited<ReturnType<typeof createActiveRecording>>) {
    await recording.waitUntilIdle();
    const durationsSec = (await recording.listRows()).map(({ durationSec }) => durationSec);
    return { notice: recording.recorder.notice.get(), durationsSec };
  }

  test('at 3 hours', async () => {
    const recording = await createActiveRecording();
    recording.advanceClockAndPoll(THREE_HOURS_SEC - 10);
    expect(await waitForOutcome(recording)).toEqual({
      notice: 'maxDuration',
      durationsSec: [THREE_HOURS_SEC],
    });
  });

  test('below 100 MB of free storage', async () => {
    const recording = await createActiveRecording();
    recording.services.files.setFreeBytes(MIN_FREE_BYTES - 1);
    recording.advanceClockAndPoll(2);
    expect(await waitForOutcome(recording)).toEqual({ notice: 'lowStorage', durationsSec: [12] });
  });

  test('before the file exceeds 100 MB', async () => {
    const recording = await createActiveRecording();
    recording.capture.bytesPerSecond = MAX_RECORDING_BYTES / 16;
    recording.advanceClockAndPoll(6);
    expect(await waitForOutcome(recording)).toEqual({ notice: 'maxSize', durationsSec: [16] });
  });

  test.each([
    { notice: 'maxDuration', durationSec: THREE_HOURS_SEC, freeBytes: 5 * MIN_FREE_BYTES },
    { notice: 'lowStorage', durationSec: 600, freeBytes: MIN_FREE_BYTES },
    { notice: 'endedBySystem', durationSec: 600, freeBytes: 5 * MIN_FREE_BYTES },
  ])('in the background, for $notice', async ({ notice, durationSec, freeBytes }) => {
    const recording = await createActiveRecording();
    recording.advanceClock(durationSec - 10);
    recording.services.files.setFreeBytes(freeBytes);
    recording.capture.setState('ended');
    recording.capture.options.onStateChange();
    expect(await waitForOutcome(recording)).toEqual({ notice, durationsSec: [durationSec] });
  });
});
