import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../../device/ServicesContext';
import { useObservable } from '../../../lib/observable';
import { Player } from './Player';

/** Keeps `uri` open while mounted. It plays only on the focused screen and in the foreground. */
export function usePlayer(uri: string, durationSec: number, shouldAutoplay: boolean): Player {
  const { audioPlayer, lifecycle } = useServices();
  const [player] = useState(() => new Player(audioPlayer, durationSec));
  const isPlaying = useObservable(player.status).state === 'playing';

  const playIfRequested = useEffectEvent(() => {
    if (shouldAutoplay) player.play();
  });

  useEffect(() => {
    player.open(uri);
    playIfRequested();
    return () => player.close();
  }, [player, uri]);

  useFocusEffect(useCallback(() => () => player.pause(), [player]));

  useEffect(
    () =>
      lifecycle.subscribe((state) => {
        if (state === 'background') player.pause();
      }),
    [lifecycle, player],
  );

  useEffect(() => (isPlaying ? audioPlayer.keepScreenOn() : undefined), [audioPlayer, isPlaying]);

  return player;
}
