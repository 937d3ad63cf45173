import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { SketchCanvas } from '../canvas/SketchCanvas';
import type { Size } from '../frames';
import { removeItem } from '../items';
import { DOCUMENT_SIZE } from '../sketchDoc';
import { SelectionBar } from './FloatingBars';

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
  const { selectedId, selectedLabel } = toolState;
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setScale(computeFittingScale(nativeEvent.layout))}
    >
      {scale > 0 && <SketchCanvas {...props} scale={scale} />}
      {selectedId !== null && (
        <SelectionBar
          kind={selectedLabel ? 'label' : 'photo'}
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
