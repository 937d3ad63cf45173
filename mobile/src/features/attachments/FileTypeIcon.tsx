import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ACCENTS } from '../../theme/palette';
import { useTheme } from '../../theme/theme';
import { iconSize, radius, size } from '../../theme/tokens';
import { getFileType } from './fileType';

interface FileTypeIconProps {
  mime: string;
  hasBackground?: boolean;
}

export function FileTypeIcon({ mime, hasBackground = false }: FileTypeIconProps): ReactElement {
  const { icon: Glyph, accentName } = getFileType(mime);
  const { accent, tint } = ACCENTS[accentName][useTheme().scheme];
  return (
    <View aria-hidden style={hasBackground && [styles.background, { backgroundColor: tint }]}>
      <Glyph size={iconSize.large} color={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  background: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.thumbnail,
  },
});
