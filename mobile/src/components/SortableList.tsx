import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type FlatList, type RefreshControlProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import type { Reordering } from '../db/sortOrder';
import { DRAG_DELAY_MS, SortableRow, type DragProps } from './SortableRow';
import { useListContentStyle } from './useListContentStyle';

interface SortableListProps<Item> {
  items: Item[];
  /** Spread `dragProps` on the row's touchable. */
  renderItem: (item: Item, dragProps: DragProps) => ReactElement;
  /** Saves the new order. The list reverts if the result has an `error`. */
  onReorder: (reordering: Reordering) => Promise<{ error?: unknown }>;
  header: ReactElement;
  footer?: ReactElement | null;
  emptyState: ReactElement;
  pullToRefresh?: RefreshControlProps | undefined;
  /** The rendered range, in viewport heights. */
  windowSize?: number;
  /** A new value scrolls to the top, which costs far less than remounting with a new `key`. */
  scrollResetKey?: string;
}

/** A screen's virtualized list, whose rows reorder by long press and drag. */
export function SortableList<Item extends { id: string }>({
  items,
  renderItem,
  onReorder,
  header,
  footer = null,
  emptyState,
  pullToRefresh,
  windowSize,
  scrollResetKey,
}: SortableListProps<Item>): ReactElement {
  const contentStyle = useListContentStyle();
  // Activating just after the long press leaves scrolling and swiping to their own gestures.
  const panGesture = useMemo(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS + 20), []);
  // The dropped order is shown at once, until the saved order arrives as new `items`.
  const [optimistic, setOptimistic] = useState<{ base: Item[]; reordered: Item[] } | null>(null);
  const visibleItems = optimistic?.base === items ? optimistic.reordered : items;
  // On Android, dragging a row down would also pull the refresh control.
  const [isDragging, setIsDragging] = useState(false);
  const listRef = useRef<FlatList<Item>>(null);

  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const handleDragStart = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, true);
  }, []);

  const handleDragEnd = useCallback(() => {
    'worklet';
    scheduleOnRN(setIsDragging, false);
  }, []);

  async function moveItem(fromIndex: number, toIndex: number): Promise<void> {
    const item = visibleItems[fromIndex];
    if (!item || !visibleItems[toIndex]) return;
    setOptimistic({ base: items, reordered: reorderItems(visibleItems, fromIndex, toIndex) });
    const { error } = await onReorder({ id: item.id, toIndex });
    if (error) setOptimistic(null);
  }

  return (
    <ReorderableList<Item>
      ref={listRef}
      data={visibleItems}
      // The library rereads its data after a drop, when a row may no longer exist.
      keyExtractor={(item: Item | undefined, index) => item?.id ?? String(index)}
      renderItem={({ item, index }) => (
        <SortableRow onMove={(step) => void moveItem(index, index + step)}>
          {(dragProps) => renderItem(item, dragProps)}
        </SortableRow>
      )}
      onReorder={({ from, to }) => void moveItem(from, to)}
      onDragStart={handleDragStart}
      onDragEnd={handleDragEnd}
      refreshControl={pullToRefresh && <RefreshControl enabled={!isDragging} {...pullToRefresh} />}
      panGesture={panGesture}
      windowSize={windowSize}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
