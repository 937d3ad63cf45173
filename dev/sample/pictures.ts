import { createCanvasContext } from '../standIns/imageProcessor';

/** Paths use a grid of 120 by 90. */
const GRID = { width: 120, height: 90, scale: 10 };

type Shape = { path: string; fill: string } | { path: string; stroke: string };
export type Picture = Shape[];

function buildBackground(fill: string): Shape {
  return { path: 'M0 0h120v90H0z', fill };
}

function buildCircle(x: number, y: number, radius: number, fill: string): Shape {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { path: `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`, fill };
}

export const RIDGE: Picture = [
  buildBackground('#b7d7f0'),
  buildCircle(84, 24, 9, '#fdf3d0'),
  { path: 'M0 62l20-14 22-22 20 26 16-13 42 30v21H0z', fill: '#7593a8' },
  { path: 'M34 34l8-8 7 9-5-2-3 4-3-4z', fill: '#f4f8fb' },
  { path: 'M0 72q30-14 60-3t60-3v24H0z', fill: '#3f6f5b' },
  { path: 'M0 84q45-12 120-2v8H0z', fill: '#2d5545' },
];

export const SUNSET: Picture = [
  buildBackground('#f7c59f'),
  buildCircle(56, 46, 14, '#fff1cf'),
  { path: 'M0 44q22-10 48 12h28q20-20 44-18v22H0z', fill: '#8c5a73' },
  { path: 'M0 58h120v32H0z', fill: '#51547f' },
  { path: 'M44 63h24M48 68h16M52 73h8', stroke: '#fbd9a8' },
];

export const PINES: Picture = [
  buildBackground('#dcebe4'),
  { path: 'M0 56q40-22 120-6v40H0z', fill: '#a3c4b0' },
  { path: 'M0 72q60-12 120 0v18H0z', fill: '#6f9c7f' },
  ...[14, 36, 84, 104].map((x, index) => ({
    path: `M${x} ${22 + (index % 2) * 10}l9 20h-4l9 24h-28l9-24h-4z`,
    fill: '#27503f',
  })),
  { path: 'M48 90q14-14 11-24h3q6 12 8 24z', fill: '#e7dcc3' },
];

const TILE_COLOURS = ['#9db8a0', '#e9e2d2', '#c9825b', '#5f8a8b', '#d8cbb0'];

export const TILES: Picture = [
  buildBackground('#f5f1e8'),
  ...Array.from({ length: 12 }, (_, index) => ({
    path: `M${(index % 4) * 30 + 1} ${Math.floor(index / 4) * 30 + 1}h28v28h-28z`,
    fill: TILE_COLOURS[(index * 3) % TILE_COLOURS.length] ?? '',
  })),
];

export const WHITEBOARD: Picture = [
  buildBackground('#fffdf7'),
  { path: 'M28 19h28v20H28zM64 52h28v20H64z', stroke: '#1f2937' },
  { path: 'M60 28q17 1 18 18m-6-6l6 7 6-7', stroke: '#dc2626' },
];

export function drawPicture(picture: Picture): Promise<Blob> {
  const context = createCanvasContext(GRID.width * GRID.scale, GRID.height * GRID.scale);
  context.scale(GRID.scale, GRID.scale);
  Object.assign(context, { lineWidth: 2, lineCap: 'round', lineJoin: 'round' });
  for (const shape of picture) {
    if ('fill' in shape) {
      context.fillStyle = shape.fill;
      context.fill(new Path2D(shape.path));
    } else {
      context.strokeStyle = shape.stroke;
      context.stroke(new Path2D(shape.path));
    }
  }
  return context.canvas.convertToBlob({ type: 'image/jpeg' });
}
