import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Frame } from '../frames';

export interface ItemFrame {
  id: string;
  frame: Frame;
}

export interface Viewport {
  /** Screen points per document unit. */
  scale: number;
  /** The item that a gesture is moving or scaling, with its current frame. */
  draggedItem?: SharedValue<ItemFrame | null>;
}

interface ItemBoxProps extends ViewProps {
  item: ItemFrame;
  viewport: Viewport;
}

/** A view at an item's frame. It follows a drag of that item on the UI thread. */
export function ItemBox({ item, viewport, style, ...props }: ItemBoxProps): ReactElement {
  const { scale, draggedItem } = viewport;
  const frameStyle = useAnimatedStyle(() => {
    const dragged = draggedItem?.get();
    const { x, y, width, height } = dragged?.id === item.id ? dragged.frame : item.frame;
    return { left: x * scale, top: y * scale, width: width * scale, height: height * scale };
  });
  return <Animated.View style={[styles.box, style, frameStyle]} {...props} />;
}

const styles = StyleSheet.create({ box: { position: 'absolute' } });
