import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Logo } from '../../../components/Logo';
import { createStylesHook } from '../../../theme/theme';

/** What the app switcher shows. On iOS it also covers a system viewer or a mail draft. */
export function PrivacyCover(): ReactElement {
  const styles = useStyles();
  const cover = (
    <View style={styles.cover}>
      <Logo size={96} />
    </View>
  );
  return Platform.OS === 'ios' ? <FullWindowOverlay>{cover}</FullWindowOverlay> : cover;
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
