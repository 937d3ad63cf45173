import { Gesture, type GestureType } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { size } from '../../../theme/tokens';
import { containsPoint, dragCorner, findCorner, moveFrame, scaleFrame } from '../frames';
import type { Point } from '../sketchDoc';
import type { ItemFrame } from './ItemBox';

/** In screen points. A shorter movement is a tap. */
const MIN_DRAG_DISTANCE = 4;

export interface CanvasItem extends ItemFrame {
  kind: 'photo' | 'label';
  accessibilityLabel: string;
}

interface DragStart {
  item: CanvasItem;
  point: Point;
  /** Set when the drag scales the item from this corner. */
  corner: Point | undefined;
}

interface MoveGestureOptions {
  isEnabled: boolean;
  /** From the bottom to the top. */
  items: CanvasItem[];
  selectedId: string | null;
  scale: number;
  draggedItem: SharedValue<ItemFrame | null>;
  onTap: (id: string | null) => void;
  onDragStart: (id: string) => void;
  onDragEnd: (item: ItemFrame) => void;
}

/** The Move tool: tap to select, drag to move, and pinch or drag a corner to scale a photo. */
export function useMoveGestures({
  isEnabled,
  items,
  selectedId,
  scale,
  draggedItem,
  onTap,
  onDragStart,
  onDragEnd,
}: MoveGestureOptions): GestureType[] {
  const dragStart = useSharedValue<DragStart | null>(null);
  const pinchedPhoto = useSharedValue<ItemFrame | null>(null);
  const touchTarget = size.touchTarget / scale;
  const selectedPhoto = items.find(({ id, kind }) => id === selectedId && kind === 'photo');

  function findDragStart(point: Point): DragStart | null {
    'worklet';
    const corner = selectedPhoto && findCorner(selectedPhoto.frame, point, touchTarget / 2);
    const item = corner
      ? selectedPhoto
      : items.filter(({ frame }) => containsPoint(frame, point, touchTarget)).at(-1);
    return item ? { item, point, corner } : null;
  }

  function endDrag(): void {
    'worklet';
    const item = draggedItem.get();
    if (item) scheduleOnRN(onDragEnd, item);
  }

  const tap = Gesture.Tap()
    .enabled(isEnabled)
    .maxDistance(MIN_DRAG_DISTANCE)
    .onStart(({ x, y }) => {
      scheduleOnRN(onTap, findDragStart([x / scale, y / scale])?.item.id ?? null);
    });

  const pan = Gesture.Pan()
    .enabled(isEnabled)
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onBegin(({ x, y }) => dragStart.set(findDragStart([x / scale, y / scale])))
    .onStart(() => {
      const start = dragStart.get();
      if (start) scheduleOnRN(onDragStart, start.item.id);
    })
    .onUpdate(({ x, y }) => {
      const start = dragStart.get();
      if (!start) return;
      const { item, point, corner } = start;
      const delta: Point = [x / scale - point[0], y / scale - point[1]];
      const frame = corner ? dragCorner(item.frame, corner, delta) : moveFrame(item.frame, delta);
      draggedItem.set({ id: item.id, frame });
    })
    .onEnd(() => {
      if (dragStart.get()) endDrag();
    });

  const pinch = Gesture.Pinch()
    .enabled(isEnabled)
    .onStart(() => {
      // The first finger may have moved the item since `dragStart` recorded its frame.
      const touchedItem = items.find(({ id }) => id === dragStart.get()?.item.id);
      const photo = touchedItem?.kind === 'photo' ? touchedItem : selectedPhoto;
      const dragged = draggedItem.get();
      pinchedPhoto.set((dragged?.id === photo?.id ? dragged : photo) ?? null);
      if (!photo) return;
      // The pinch takes over from the pan of the first finger.
      dragStart.set(null);
      scheduleOnRN(onDragStart, photo.id);
    })
    .onUpdate((event) => {
      const photo = pinchedPhoto.get();
      if (photo) draggedItem.set({ id: photo.id, frame: scaleFrame(photo.frame, event.scale) });
    })
    .onEnd(() => {
      if (pinchedPhoto.get()) endDrag();
    });

  return [tap, pan, pinch];
}
