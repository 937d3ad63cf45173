import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

/** The value of AudioManager's constant. A call causes it; music and video cause other values. */
export const AUDIOFOCUS_LOSS_TRANSIENT = -2;

interface AudioFocusEvents {
  /** Android sends none after a permanent loss. */
  focusChange: { focusChange: number };
  callModeChange: { isCallMode: boolean };
}

interface AudioFocus {
  /** Returns false during a call. */
  requestFocus: () => boolean;
  abandonFocus: () => void;
  /** Reports changes between `requestFocus` and `abandonFocus`. */
  addListener: <EventName extends keyof AudioFocusEvents>(
    eventName: EventName,
    listener: (event: AudioFocusEvents[EventName]) => void,
  ) => { remove: () => void };
}

/** Returns modules/audio-focus, or null on iOS, where expo-audio handles calls itself. */
export function loadAudioFocus(): AudioFocus | null {
  return Platform.OS === 'android' ? requireNativeModule<AudioFocus>('AudioFocus') : null;
}
