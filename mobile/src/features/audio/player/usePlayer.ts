import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../device/ServicesContext';
import { useBackgroundListener } from '../../../device/useBackgroundListener';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { Player } from './Player';

/** Keeps `uri` open while mounted. It plays only on the focused screen and in the foreground. */
export function usePlayer(uri: string, durationSec: number, shouldAutoplay: boolean): Player {
  const { audioPlayer } = useServices();
  const { lock } = useRuntime();
  const isFocused = useIsFocused();
  const [player] = useState(() => new Player(audioPlayer, durationSec));
  const isPlaying = useObservable(player.status).state === 'playing';

  const playIfRequested = useEffectEvent(() => {
    // The player mounts when its download ends, which can be long after the tap.
    const isVisible = isFocused && lock.isInForeground.get() && lock.visibility.get() === 'visible';
    if (shouldAutoplay && isVisible) player.play();
  });

  useEffect(() => {
    player.open(uri);
    playIfRequested();
    return () => player.close();
  }, [player, uri]);

  useFocusEffect(useCallback(() => () => player.pause(), [player]));

  useBackgroundListener(() => player.pause());

  useEffect(() => (isPlaying ? audioPlayer.keepScreenOn() : undefined), [audioPlayer, isPlaying]);

  return player;
}
