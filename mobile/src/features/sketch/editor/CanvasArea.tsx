import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { SketchCanvas } from '../canvas/SketchCanvas';
import type { Size } from '../frames';
import { removeItem } from '../items';
import { DOCUMENT_SIZE } from '../sketchDoc';
import { SelectionBar } from './SelectionBar';

/** A selection bar at the bottom edge could cover an item that starts below this. */
const MAX_UNCOVERED_ITEM_Y = 0.75 * DOCUMENT_SIZE.height;

function computeFittingScale({ width, height }: Size): number {
  return Math.min(
    (width - 2 * spacing.lg) / DOCUMENT_SIZE.width,
    (height - spacing.lg) / DOCUMENT_SIZE.height,
  );
}

/** Fits the canvas into the space between the bars. */
export function CanvasArea(
  props: Omit<ComponentProps<typeof SketchCanvas>, 'scale'>,
): ReactElement {
  const [scale, setScale] = useState(0);
  const { session, toolState, onEditLabel } = props;
  const { selectedId, selectedImage, selectedLabel } = toolState;
  const selectedItemY = (selectedLabel ?? selectedImage)?.y ?? 0;
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setScale(computeFittingScale(nativeEvent.layout))}
    >
      {scale > 0 && <SketchCanvas {...props} scale={scale} />}
      {selectedId !== null && (
        <SelectionBar
          kind={selectedLabel ? 'label' : 'photo'}
          edge={selectedItemY > MAX_UNCOVERED_ITEM_Y ? 'top' : 'bottom'}
          onEditLabel={onEditLabel}
          onRemove={() => session.model.applyEdit((doc) => removeItem(doc, selectedId))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', paddingTop: spacing.xs },
});
