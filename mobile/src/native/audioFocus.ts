import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

export interface AudioFocus {
  /** Returns false during a call. */
  requestFocus: () => boolean;
  abandonFocus: () => void;
  /** Reports changes between `requestFocus` and `abandonFocus`. */
  addListener: (
    eventName: 'focusChange',
    listener: (event: { hasFocus: boolean }) => void,
  ) => { remove: () => void };
}

/** Returns modules/audio-focus, or null on iOS, where expo-audio handles calls itself. */
export function loadAudioFocus(): AudioFocus | null {
  return Platform.OS === 'android' ? requireNativeModule<AudioFocus>('AudioFocus') : null;
}
