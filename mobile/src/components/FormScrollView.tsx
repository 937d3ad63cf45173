import { useEffect, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, TextInput, type ScrollViewProps, type View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { spacing } from '../theme/tokens';

type FormScrollViewProps = Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> & {
  /** The height to show under the focused input, as far as the input stays visible. */
  bottomOffset?: number;
};

/**
 * A scroll view for use inside a KeyboardAvoidingView. It scrolls to the focused input after the
 * keyboard has reduced its height, which iOS does not do.
 */
export function FormScrollView({
  bottomOffset = spacing.xxxl,
  ...scrollViewProps
}: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const viewportHeightRef = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      // The declared type omits null.
      const input = TextInput.State.currentlyFocusedInput() as TextInput | null;
      input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const offset = Math.min(top, top + height + bottomOffset - viewportHeightRef.current);
        if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset });
      });
    });
    return () => subscription.remove();
  }, [bottomOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      onLayout={({ nativeEvent }) => {
        viewportHeightRef.current = nativeEvent.layout.height;
      }}
      // Content that is cut off between two items would otherwise look complete.
      onContentSizeChange={() => scrollViewRef.current?.flashScrollIndicators()}
      {...scrollViewProps}
    />
  );
}
