import { createFakeAudioPlayer } from '../../../../test/fakes/audioPlayer';
import { Player } from './Player';

const URI = 'file:///documents/attachments/recording.aac';

function openPlayerAt(positionSec: number) {
  const audioPlayer = createFakeAudioPlayer();
  const player = new Player(audioPlayer, 100);
  player.open(URI);
  audioPlayer.emitStatus({ state: 'paused', positionSec });
  return { ...audioPlayer, player };
}

test.each([
  { positionSec: 40, offsetSec: 15, expectedSec: 55 },
  { positionSec: 5, offsetSec: -15, expectedSec: 0 },
  { positionSec: 95, offsetSec: 15, expectedSec: 100 },
])('a skip by $offsetSec from $positionSec seeks to $expectedSec', (testCase) => {
  const { player, playback } = openPlayerAt(testCase.positionSec);
  player.skipBy(testCase.offsetSec);
  expect(playback.seekTo).toHaveBeenCalledWith(testCase.expectedSec);
});

test('skips add up before the device reports a position', () => {
  const { player, playback } = openPlayerAt(0);
  player.skipBy(15);
  player.skipBy(15);
  expect(playback.seekTo).toHaveBeenLastCalledWith(30);
});

test('the end of the file rewinds', () => {
  const { playback, emitStatus } = openPlayerAt(0);
  emitStatus({ state: 'ended', positionSec: 99.6 });
  expect(playback.seekTo).toHaveBeenCalledWith(0);
});

test('play at the end starts from the beginning', () => {
  const { player, playback } = openPlayerAt(100);
  player.play();
  expect(playback.seekTo).toHaveBeenCalledWith(0);
});

test('a later status does not hide a failure', () => {
  const { player, emitStatus } = openPlayerAt(0);
  emitStatus({ state: 'failed', positionSec: 0 });
  emitStatus({ state: 'paused', positionSec: 0 });
  expect(player.status.get().state).toBe('failed');
});

test('reopening clears a failure', () => {
  const { player, emitStatus } = openPlayerAt(0);
  emitStatus({ state: 'failed', positionSec: 0 });
  player.open(URI);
  expect(player.status.get().state).toBe('paused');
});

test('a closed playback gets no commands', () => {
  const { player, playback } = openPlayerAt(0);
  player.close();
  player.pause();
  expect(playback.pause).not.toHaveBeenCalled();
});
