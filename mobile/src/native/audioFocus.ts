import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** The value of AudioManager's constant. A call causes it; music and video cause other values. */
export const AUDIOFOCUS_LOSS_TRANSIENT = -2;

interface AudioFocus {
  /** Returns false during a call. */
  requestFocus: () => boolean;
  abandonFocus: () => void;
  /** Reports changes between `requestFocus` and `abandonFocus`. */
  addListener: (
    eventName: 'focusChange',
    listener: (event: { focusChange: number }) => void,
  ) => { remove: () => void };
}

/** Returns modules/audio-focus, or null on iOS, where expo-audio handles calls itself. */
export function loadAudioFocus(): AudioFocus | null {
  return Platform.OS === 'android' ? requireNativeModule<AudioFocus>('AudioFocus') : null;
}
