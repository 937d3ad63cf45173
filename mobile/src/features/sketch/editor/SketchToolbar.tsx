import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Move from 'lucide-react-native/icons/move';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../../components/IconButton';
import { createStylesHook } from '../../../theme/theme';
import { radius, size, spacing } from '../../../theme/tokens';
import { useIsWideWindow } from '../../../theme/useIsWideWindow';
import { StylePicker } from './StylePicker';
import type { ToolState } from './useToolState';

const TOOLS = [
  { tool: 'pen', icon: PencilLine },
  { tool: 'highlighter', icon: Highlighter },
  { tool: 'eraser', icon: Eraser },
  { tool: 'move', icon: Move },
] as const;

interface SketchToolbarProps {
  toolState: ToolState;
  onInsertPhoto: () => void;
  onAddLabel: () => void;
}

export function SketchToolbar({
  toolState,
  onInsertPhoto,
  onAddLabel,
}: SketchToolbarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const groupStyle = isWide && styles.wideGroup;
  return (
    <View
      style={[styles.bar, isWide && styles.wideBar, { paddingBottom: insets.bottom + spacing.sm }]}
    >
      <View style={groupStyle}>
        <StylePicker value={toolState.toolStyle} onChange={toolState.changeStyle} />
      </View>
      <View role="toolbar" aria-label={t('sketch.tool.title')} style={[styles.tools, groupStyle]}>
        {TOOLS.map(({ tool, icon }) => {
          const isSelected = tool === toolState.tool;
          return (
            <IconButton
              key={tool}
              role="radio"
              aria-checked={isSelected}
              icon={icon}
              label={t(`sketch.tool.${tool}`)}
              color={isSelected ? 'accent' : 'text'}
              onPress={() => toolState.selectTool(tool)}
              style={isSelected && styles.selectedTool}
            />
          );
        })}
        <IconButton icon={ImagePlus} label={t('sketch.photo.insert')} onPress={onInsertPhoto} />
        <IconButton icon={Type} label={t('sketch.label.add')} onPress={onAddLabel} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  wideBar: { flexDirection: 'row-reverse', justifyContent: 'center' },
  wideGroup: { flexGrow: 1, maxWidth: size.listPane },
  tools: { flexDirection: 'row', justifyContent: 'space-around' },
  selectedTool: { backgroundColor: colors.tint, borderRadius: radius.thumbnail },
}));
