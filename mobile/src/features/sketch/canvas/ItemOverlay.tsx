import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACCENTS } from '../../../theme/palette';
import { createStylesHook, type Theme } from '../../../theme/theme';
import { radius } from '../../../theme/tokens';
import { CORNERS, moveFrame, scaleFrame, type Frame } from '../frames';
import { PAPER_COLOUR } from '../tools';
import { ItemBox, type ItemFrame, type Viewport } from './ItemBox';
import type { CanvasItem } from './useMoveGestures';

const OUTLINE_WIDTH = 2;
const HANDLE_DIAMETER = 16;
const MOVE_STEP = 50;
const SCALE_STEP = 1.2;

const MOVE_ACTIONS = [
  { name: 'common.moveUp', apply: (frame: Frame) => moveFrame(frame, [0, -MOVE_STEP]) },
  { name: 'common.moveDown', apply: (frame: Frame) => moveFrame(frame, [0, MOVE_STEP]) },
  { name: 'sketch.item.moveLeft', apply: (frame: Frame) => moveFrame(frame, [-MOVE_STEP, 0]) },
  { name: 'sketch.item.moveRight', apply: (frame: Frame) => moveFrame(frame, [MOVE_STEP, 0]) },
] as const;
const SCALE_ACTIONS = [
  { name: 'sketch.item.enlarge', apply: (frame: Frame) => scaleFrame(frame, SCALE_STEP) },
  { name: 'sketch.item.shrink', apply: (frame: Frame) => scaleFrame(frame, 1 / SCALE_STEP) },
] as const;

interface ItemOverlayProps {
  item: CanvasItem;
  viewport: Viewport;
  isSelected: boolean;
  onActivate: (id: string) => void;
  onFrameChange: (item: ItemFrame) => void;
}

/** An item's selection outline, and the screen reader's alternatives to its gestures. */
export function ItemOverlay({
  item,
  viewport,
  isSelected,
  onActivate,
  onFrameChange,
}: ItemOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isPhoto = item.kind === 'photo';
  const actions = [...MOVE_ACTIONS, ...(isPhoto ? SCALE_ACTIONS : [])];

  function performAction(actionName: string): void {
    const action = actions.find(({ name }) => name === actionName);
    if (action) onFrameChange({ id: item.id, frame: action.apply(item.frame) });
    else onActivate(item.id);
  }

  return (
    <ItemBox
      accessible
      role="button"
      aria-label={item.accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      accessibilityActions={[
        { name: 'activate' },
        ...actions.map(({ name }) => ({ name, label: t(name) })),
      ]}
      onAccessibilityAction={({ nativeEvent }) => performAction(nativeEvent.actionName)}
      item={item}
      viewport={viewport}
    >
      {isSelected && <View style={[styles.outline, !isPhoto && styles.labelOutline]} />}
      {isSelected &&
        isPhoto &&
        CORNERS.map(([x, y]) => (
          <View
            key={`${x},${y}`}
            style={[styles.handle, { left: `${x * 100}%`, top: `${y * 100}%` }]}
          />
        ))}
    </ItemBox>
  );
}

/** The paper is white in dark mode too, so the outline needs the light variant of the accent. */
function getLightAccent({ scheme, colors }: Theme): string {
  const variants = Object.values(ACCENTS).find((accent) => accent[scheme].accent === colors.accent);
  return variants?.light.accent ?? colors.accent;
}

const useStyles = createStylesHook((theme) => ({
  outline: {
    position: 'absolute',
    inset: -OUTLINE_WIDTH / 2,
    borderWidth: OUTLINE_WIDTH,
    borderColor: getLightAccent(theme),
  },
  labelOutline: { inset: -3 * OUTLINE_WIDTH, borderRadius: radius.small },
  handle: {
    position: 'absolute',
    width: HANDLE_DIAMETER,
    height: HANDLE_DIAMETER,
    margin: -HANDLE_DIAMETER / 2,
    backgroundColor: PAPER_COLOUR,
    borderWidth: OUTLINE_WIDTH,
    borderColor: getLightAccent(theme),
    borderRadius: radius.round,
  },
}));
