import type { PropsWithChildren, ReactElement } from 'react';
import { BackHandler, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

type LockWindowProps = PropsWithChildren<{
  label: string;
  /** Inputs can take focus from here on. It can be called more than once. */
  onShow: () => void;
}>;

/** A native layer above every open modal, which confines the screen reader to its children. */
export function LockWindow({ label, onShow, children }: LockWindowProps): ReactElement {
  // iOS refuses a second modal while a sheet or a picker is presented.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View style={StyleSheet.absoluteFill} onLayout={onShow}>
          {children}
        </View>
      </FullWindowOverlay>
    );
  }
  // A dialog window also receives every key, including Back.
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={onShow}
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}
