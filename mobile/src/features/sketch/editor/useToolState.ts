import { useState } from 'react';
import { useObservable } from '../../../lib/observable';
import { updateLabel } from '../items';
import type { SketchImage, SketchLabel } from '../sketchDoc';
import type { SketchModel } from '../SketchModel';
import { DEFAULT_TOOL_STYLES, FONT_SIZES, WIDTH_NAMES, type Tool, type ToolStyle } from '../tools';

export interface ToolState {
  tool: Tool;
  /** The style of the selected label, or else of the tool. */
  toolStyle: ToolStyle;
  penColour: string;
  selectedId: string | null;
  selectedImage: SketchImage | undefined;
  selectedLabel: SketchLabel | undefined;
  selectTool: (tool: Tool) => void;
  /** Also selects the Move tool. */
  selectItem: (id: string | null) => void;
  changeStyle: (changes: Partial<ToolStyle>) => void;
}

function getLabelStyle({ colour, fontSize }: SketchLabel): ToolStyle {
  return {
    colour,
    widthName: WIDTH_NAMES.find((name) => FONT_SIZES[name] === fontSize) ?? 'medium',
  };
}

/** The tool, the selected item, and the colour and width that each tool remembers. */
export function useToolState(model: SketchModel): ToolState {
  const doc = useObservable(model.history).present;
  const [{ tool, itemId }, setSelection] = useState<{ tool: Tool; itemId: string | null }>({
    tool: 'pen',
    itemId: null,
  });
  const [toolStyles, setToolStyles] = useState(DEFAULT_TOOL_STYLES);
  // Undo can remove the selected item.
  const selectedLabel = doc.labels.find(({ id }) => id === itemId);
  const selectedImage = doc.images.find(({ attachmentId }) => attachmentId === itemId);
  const toolStyle = selectedLabel
    ? getLabelStyle(selectedLabel)
    : toolStyles[tool === 'move' ? 'pen' : tool];

  function selectTool(nextTool: Tool): void {
    setSelection({ tool: nextTool, itemId: null });
  }

  function changeStyle(changes: Partial<ToolStyle>): void {
    if (selectedLabel) {
      const { colour, widthName } = { ...toolStyle, ...changes };
      if (colour === toolStyle.colour && widthName === toolStyle.widthName) return;
      const content = { colour, fontSize: FONT_SIZES[widthName] };
      model.applyEdit((currentDoc) => updateLabel(currentDoc, selectedLabel.id, content));
      return;
    }
    // A choice that does not apply to the current tool returns to the pen.
    const nextTool = tool === 'move' || (tool === 'eraser' && 'colour' in changes) ? 'pen' : tool;
    setToolStyles({ ...toolStyles, [nextTool]: { ...toolStyles[nextTool], ...changes } });
    selectTool(nextTool);
  }

  return {
    tool,
    toolStyle,
    penColour: toolStyles.pen.colour,
    selectedId: selectedLabel?.id ?? selectedImage?.attachmentId ?? null,
    selectedImage,
    selectedLabel,
    selectTool,
    selectItem: (id) => setSelection({ tool: 'move', itemId: id }),
    changeStyle,
  };
}
