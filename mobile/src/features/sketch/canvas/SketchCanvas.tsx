import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useObservable } from '../../../lib/observable';
import { createStylesHook } from '../../../theme/theme';
import { radius } from '../../../theme/tokens';
import type { ToolState } from '../editor/useToolState';
import type { Size } from '../frames';
import { estimateLabelSize, getImageFrame, setItemFrame } from '../items';
import { isSketchEmpty } from '../sketchDoc';
import type { SketchSession } from '../SketchSession';
import { BlankHint } from './BlankHint';
import { createDrawGesture } from './createDrawGesture';
import type { ItemFrame } from './ItemBox';
import { ItemOverlay } from './ItemOverlay';
import { SketchPicture } from './SketchPicture';
import { GestureLayer } from './StrokeLayers';
import { useMoveGestures, type CanvasItem } from './useMoveGestures';

interface SketchCanvasProps {
  session: SketchSession;
  toolState: ToolState;
  /** Screen points per document unit. */
  scale: number;
  onEditLabel: () => void;
  onTooLarge: () => void;
}

export function SketchCanvas({
  session,
  toolState,
  scale,
  onEditLabel,
  onTooLarge,
}: SketchCanvasProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { model } = session;
  const { tool, toolStyle, selectedId, selectedLabel, selectItem } = toolState;
  const doc = useObservable(model.history).present;
  const strokes = useObservable(model.remainingStrokes) ?? doc.strokes;
  const [labelSizes, setLabelSizes] = useState<Record<string, Size>>({});
  const draggedItem = useSharedValue<ItemFrame | null>(null);
  const viewport = { scale, draggedItem };

  // The dragged frame stays until the document has it, so that the item does not jump back.
  useEffect(() => draggedItem.set(null), [doc, draggedItem]);

  const items = [
    ...doc.images.map((image, index): CanvasItem => ({
      id: image.attachmentId,
      kind: 'photo',
      frame: getImageFrame(image),
      accessibilityLabel: t('sketch.item.photo', { number: index + 1 }),
    })),
    ...doc.labels.map((label): CanvasItem => ({
      id: label.id,
      kind: 'label',
      frame: { x: label.x, y: label.y, ...(labelSizes[label.id] ?? estimateLabelSize(label)) },
      accessibilityLabel: label.text,
    })),
  ];

  function activateItem(id: string | null): void {
    if (id === selectedLabel?.id) onEditLabel();
    else selectItem(id);
  }

  function applyFrame({ id, frame }: ItemFrame): void {
    model.applyEdit((currentDoc) => setItemFrame(currentDoc, id, frame));
  }

  const drawGesture = createDrawGesture({ model, tool, toolStyle, scale, onTooLarge });
  const moveGestures = useMoveGestures({
    isEnabled: tool === 'move',
    items,
    selectedId,
    scale,
    draggedItem,
    onTap: activateItem,
    onDragStart: selectItem,
    onDragEnd: applyFrame,
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(drawGesture, ...moveGestures)}>
      <View role="group" aria-label={t('sketch.canvas')} collapsable={false}>
        <View style={styles.border} />
        <View style={styles.clip}>
          <SketchPicture
            doc={{ ...doc, strokes }}
            viewport={viewport}
            getPhotoUri={(id) => session.getPhotoUri(id)}
            gestureLayer={<GestureLayer model={model} />}
            onLabelLayout={(id, size) => setLabelSizes((sizes) => ({ ...sizes, [id]: size }))}
          />
        </View>
        {isSketchEmpty(doc) && <BlankHint model={model} />}
        {items.map((item) => (
          <ItemOverlay
            key={item.id}
            item={item}
            viewport={viewport}
            isSelected={item.id === selectedId}
            onActivate={activateItem}
            onFrameChange={applyFrame}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  // A separate view, because a border on the canvas would offset the touch coordinates.
  border: {
    position: 'absolute',
    inset: -1,
    backgroundColor: colors.border,
    borderRadius: radius.card + 1,
  },
  clip: { overflow: 'hidden', borderRadius: radius.card },
}));
