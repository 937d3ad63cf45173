import { Dimensions } from 'react-native';

export function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), width, height } });
}
