export const SAMPLE_AUDIO_DURATION_SEC = 48;

const SAMPLE_RATE = 8000;
const WAV_HEADER_BYTES = 44;
const NOTE_DURATION_SEC = 0.6;
const NOTE_FREQUENCIES_HZ = [262, 330, 392, 523, 440, 392, 330, 294];
const NOTE_VOLUMES = [0.7, 0.2, 0.45];
const DECAY_PER_SEC = 7;

/** Returns the amplitude, from -1 to 1, of a plucked melody. */
function computeAmplitude(timeSec: number): number {
  const noteIndex = Math.floor(timeSec / NOTE_DURATION_SEC);
  const noteTimeSec = timeSec - noteIndex * NOTE_DURATION_SEC;
  const frequencyHz = NOTE_FREQUENCIES_HZ[noteIndex % NOTE_FREQUENCIES_HZ.length] ?? 0;
  const volume = NOTE_VOLUMES[noteIndex % NOTE_VOLUMES.length] ?? 0;
  const envelope = volume * Math.exp(-DECAY_PER_SEC * noteTimeSec);
  return envelope * Math.sin(2 * Math.PI * frequencyHz * noteTimeSec);
}

/** Returns a mono, 16-bit PCM WAV file. */
export function buildSampleAudio(): Uint8Array {
  const samples = Int16Array.from(
    { length: SAMPLE_AUDIO_DURATION_SEC * SAMPLE_RATE },
    (_, index) => computeAmplitude(index / SAMPLE_RATE) * 0x7fff,
  );
  const file = new Uint8Array(WAV_HEADER_BYTES + samples.byteLength);
  const header = new DataView(file.buffer);
  const encoder = new TextEncoder();
  file.set(encoder.encode('RIFF'), 0);
  header.setUint32(4, file.length - 8, true);
  file.set(encoder.encode('WAVEfmt '), 8);
  header.setUint32(16, 16, true); // Size of the format chunk
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // Channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * samples.BYTES_PER_ELEMENT, true);
  header.setUint16(32, samples.BYTES_PER_ELEMENT, true);
  header.setUint16(34, 16, true); // Bits per sample
  file.set(encoder.encode('data'), 36);
  header.setUint32(40, samples.byteLength, true);
  file.set(new Uint8Array(samples.buffer), WAV_HEADER_BYTES);
  return file;
}
