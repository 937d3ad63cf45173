import { useWindowDimensions } from 'react-native';
import { size, spacing } from '../theme/tokens';

const ERROR_AND_BUTTON_HEIGHT = 2 * size.button + spacing.xxxl;
/** In a lower window, as on a phone in landscape, that height would scroll the input out of view. */
const MIN_WINDOW_HEIGHT = 560;

/** The height that a screen's form keeps visible between its focused input and the keyboard. */
export function useKeyboardClearance(): number {
  return useWindowDimensions().height < MIN_WINDOW_HEIGHT ? spacing.xxxl : ERROR_AND_BUTTON_HEIGHT;
}
