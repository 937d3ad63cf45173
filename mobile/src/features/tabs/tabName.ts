import { MAX_TAB_NAME_LENGTH } from '../../db/limits';
import { countCodePoints } from '../../lib/codePoints';

type TabNameError = 'nameEmpty' | 'nameTooLong';

export function validateTabName(name: string): TabNameError | null {
  if (name === '') return 'nameEmpty';
  return countCodePoints(name) > MAX_TAB_NAME_LENGTH ? 'nameTooLong' : null;
}

/** A flag, or a character with its combining marks, skin tone and joined emoji. */
const FIRST_GRAPHEME = /^(?:\p{Regional_Indicator}{2}|.(?:\p{M}|\p{Emoji_Modifier}|\u200d.)*)/u;

export function getTabInitial(name: string): string {
  return FIRST_GRAPHEME.exec(name.toUpperCase())?.[0] ?? '';
}
