import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '../../../components/Logo';
import { createStylesHook } from '../../../theme/theme';

/** What the app switcher shows. On iOS it also covers a system viewer or a mail draft. */
export function PrivacyCover({ isLocked }: { isLocked: boolean }): ReactElement {
  const styles = useStyles();
  const cover = (
    <View style={styles.cover}>
      <Logo size={96} />
    </View>
  );
  // The Lock screen has its own overlay, and a second one could hide it from touch and VoiceOver.
  if (Platform.OS !== 'ios' || isLocked) return cover;
  return <FullWindowOverlay>{cover}</FullWindowOverlay>;
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
