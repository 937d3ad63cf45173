import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

/** The app icon. Its colours are the brand's and do not follow the theme. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill="#2563eb" />
      <Rect x={58} y={24} width={20} height={14} rx={4} fill="#f7c15c" />
      <Rect x={58} y={41} width={17} height={14} rx={4} fill="#5fd6a4" />
      <Rect x={58} y={58} width={17} height={14} rx={4} fill="#ff9aac" />
      <Rect x={21} y={18} width={47} height={60} rx={7} fill="#ffffff" />
      <Circle cx={36} cy={34} r={6} fill="#2563eb" />
      <Path
        d="M31 51h27M31 59h27M31 67h16"
        stroke="#b9c7e2"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
    </Svg>
  );
}
