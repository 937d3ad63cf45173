type DrawingTool = 'pen' | 'highlighter' | 'eraser';
export type Tool = DrawingTool | 'move';

/** A sketch is a picture, so its colours are the same in light and dark mode. */
export const PAPER_COLOUR = '#ffffff';
export const INK_COLOURS = {
  black: '#1f2937',
  red: '#dc2626',
  blue: '#2563eb',
  green: '#059669',
  yellow: '#facc15',
} as const;
export const HIGHLIGHTER_OPACITY = 0.45;

export const WIDTH_NAMES = ['thin', 'medium', 'thick'] as const;
export type WidthName = (typeof WIDTH_NAMES)[number];

export const STROKE_WIDTHS: Record<DrawingTool, Record<WidthName, number>> = {
  pen: { thin: 5, medium: 10, thick: 20 },
  highlighter: { thin: 32, medium: 60, thick: 96 },
  eraser: { thin: 16, medium: 44, thick: 96 },
};
export const FONT_SIZES: Record<WidthName, number> = { thin: 38, medium: 56, thick: 84 };

export interface ToolStyle {
  colour: string;
  widthName: WidthName;
}

export const DEFAULT_TOOL_STYLES: Record<DrawingTool, ToolStyle> = {
  pen: { colour: INK_COLOURS.black, widthName: 'medium' },
  highlighter: { colour: INK_COLOURS.yellow, widthName: 'medium' },
  eraser: { colour: PAPER_COLOUR, widthName: 'medium' },
};
