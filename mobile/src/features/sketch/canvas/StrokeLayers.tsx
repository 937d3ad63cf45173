import { nanoid, weakMapMemoize } from '@reduxjs/toolkit';
import { memo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useObservable } from '../../../lib/observable';
import { DOCUMENT_SIZE, type Stroke } from '../sketchDoc';
import type { SketchModel } from '../SketchModel';
import { buildStrokePath } from '../strokeGeometry';
import { HIGHLIGHTER_OPACITY, INK_COLOURS, PAPER_COLOUR } from '../tools';

function Layer({ children }: PropsWithChildren): ReactElement {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${DOCUMENT_SIZE.width} ${DOCUMENT_SIZE.height}`}
      >
        {children}
      </Svg>
    </View>
  );
}

function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  const opacity = stroke.tool === 'highlighter' ? HIGHLIGHTER_OPACITY : 1;
  return <Path d={buildStrokePath(stroke)} fill={stroke.colour} fillOpacity={opacity} />;
}

/** A stroke is immutable, and React skips an element that is identical to the previous one. */
const getStrokeElement = weakMapMemoize((stroke: Stroke): ReactElement => (
  <StrokePath key={nanoid()} stroke={stroke} />
));

export const FinishedStrokesLayer = memo(function FinishedStrokesLayer({
  strokes,
}: {
  strokes: Stroke[];
}): ReactElement {
  return <Layer>{strokes.map((stroke) => getStrokeElement(stroke))}</Layer>;
});

/** A separate Svg, because any change makes the native view redraw all of its paths. */
export function GestureLayer({ model }: { model: SketchModel }): ReactElement {
  const stroke = useObservable(model.currentStroke);
  const eraser = useObservable(model.eraser);
  return (
    <Layer>
      {stroke && <StrokePath stroke={stroke} />}
      {eraser && (
        <Circle
          cx={eraser.position[0]}
          cy={eraser.position[1]}
          r={eraser.diameter / 2}
          fill={PAPER_COLOUR}
          stroke={INK_COLOURS.black}
          strokeWidth={3}
          opacity={0.6}
        />
      )}
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
