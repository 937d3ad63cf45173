import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import type { Point } from '../sketchDoc';
import type { SketchModel } from '../SketchModel';
import { STROKE_WIDTHS, type Tool, type ToolStyle } from '../tools';

interface DrawGestureOptions {
  model: SketchModel;
  tool: Tool;
  toolStyle: ToolStyle;
  scale: number;
  onTooLarge: () => void;
}

/** The gesture of the pen, the highlighter and the eraser. A tap draws or erases a dot. */
export function createDrawGesture({
  model,
  tool,
  toolStyle,
  scale,
  onTooLarge,
}: DrawGestureOptions): PanGesture {
  return Gesture.Pan()
    .enabled(tool !== 'move')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      if (tool === 'move') return;
      const point: Point = [x / scale, y / scale];
      const width = STROKE_WIDTHS[tool][toolStyle.widthName];
      if (tool === 'eraser') model.beginErasing(width, point);
      else model.beginStroke({ tool, colour: toolStyle.colour, width }, point);
    })
    .onUpdate(({ x, y }) => model.continueGesture([x / scale, y / scale]))
    .onFinalize(() => {
      if (model.endGesture() === 'tooLarge') onTooLarge();
    });
}
