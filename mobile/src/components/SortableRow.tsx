import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressableProps } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { useServices } from '../device/ServicesContext';

export const DRAG_DELAY_MS = 350;

export type DragProps = Pick<
  PressableProps,
  'onLongPress' | 'delayLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SortableRowProps {
  onMove: (step: 1 | -1) => void;
  children: (dragProps: DragProps) => ReactElement;
}

/** Gives a row of a SortableList its drag gesture and the equivalent screen reader actions. */
export function SortableRow({ onMove, children }: SortableRowProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const startDrag = useReorderableDrag();
  return children({
    delayLongPress: DRAG_DELAY_MS,
    onLongPress() {
      haptics.playImpact();
      startDrag();
    },
    accessibilityActions: [
      { name: 'moveUp', label: t('common.moveUp') },
      { name: 'moveDown', label: t('common.moveDown') },
    ],
    onAccessibilityAction: ({ nativeEvent }) =>
      onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1),
  });
}
