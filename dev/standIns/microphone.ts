// Records Opus in WebM. Like the phone's format, it stays playable when it is cut short.
import { SILENCE_DB, type Capture, type Microphone } from '@daybinder/mobile/src/device/microphone';
import { createSerialQueue } from '@daybinder/mobile/src/lib/serialQueue';
import { files } from './files';

const DIRECTORY_PATH = 'Audio';
const MIME = 'audio/webm';
const BIT_RATE = 64_000;
const WRITE_INTERVAL_MS = 1000;
const ENCODING = { mimeType: MIME, audioBitsPerSecond: BIT_RATE, audioBitrateMode: 'constant' };

function openStream(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, echoCancellation: false, noiseSuppression: false },
  });
}

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return Math.max(SILENCE_DB, 20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

async function writeChunks(chunks: Blob[], path: string): Promise<void> {
  const uri = URL.createObjectURL(new Blob(chunks));
  // With a full disk, the file keeps its previous content.
  await files.copyFile(uri, path).catch(() => undefined);
  URL.revokeObjectURL(uri);
}

async function prepareCapture(): Promise<Capture> {
  const stream = await openStream();
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream, ENCODING);
  const path = `${DIRECTORY_PATH}/${crypto.randomUUID()}.webm`;
  const enqueueWrite = createSerialQueue();
  const chunks: Blob[] = [];
  let durationBeforePauseMs = 0;
  let resumedAtMs = 0;
  let wasCallActive = false;

  recorder.addEventListener('dataavailable', ({ data }) => {
    if (window.preview.isCaptureEmpty) return;
    chunks.push(data);
    void enqueueWrite(() => writeChunks(chunks, path));
  });

  const getDurationMs = (): number =>
    durationBeforePauseMs + (recorder.state === 'recording' ? performance.now() - resumedAtMs : 0);

  function record(): void {
    if (window.preview.isCallActive) throw new Error('cannot record during a call');
    if (recorder.state === 'recording') return;
    resumedAtMs = performance.now();
    if (recorder.state === 'paused') recorder.resume();
    else recorder.start(WRITE_INTERVAL_MS);
  }

  function pause(): void {
    durationBeforePauseMs = getDurationMs();
    recorder.pause();
  }

  /** As on iOS, the end of a call resumes the capture whoever paused it. */
  function applyCallState(): void {
    const { isCallActive = false } = window.preview;
    if (isCallActive && !wasCallActive) pause();
    if (!isCallActive && wasCallActive) record();
    wasCallActive = isCallActive;
  }

  return {
    path,
    mime: MIME,
    bytesPerSecond: BIT_RATE / 8,
    record,
    pause,
    async stop() {
      if (recorder.state !== 'inactive') {
        recorder.stop();
        await new Promise((resolve) => recorder.addEventListener('stop', resolve));
      }
      closeStream(stream);
      await enqueueWrite(() => context.close());
    },
    pollStatus() {
      if (recorder.state === 'inactive' || window.preview.isCaptureEnded) return { state: 'ended' };
      applyCallState();
      return {
        state: recorder.state,
        durationMs: getDurationMs() + (window.preview.recordingOffsetMs ?? 0),
        levelDb: measureLevelDb(analyser),
      };
    },
  };
}

export const microphone: Microphone = {
  directoryPath: DIRECTORY_PATH,
  async requestPermission() {
    if (window.preview.microphonePermission) return window.preview.microphonePermission;
    try {
      closeStream(await openStream());
      return 'granted';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') return 'denied';
      throw error;
    }
  },
  prepareCapture,
};
