import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { findMatchRanges } from './matchRanges';

/** `text` with the matches of `terms` highlighted. It inherits the font of the Text around it. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const styles = useStyles();
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, terms)) {
    parts.push(
      text.slice(offset, start),
      <NativeText key={start} style={styles.match}>
        {text.slice(start, end)}
      </NativeText>,
    );
    offset = end;
  }
  return [...parts, text.slice(offset)];
}

const useStyles = createStylesHook(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.highlight },
}));
