import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSheet } from '../../components/useSheet';
import { createStylesHook } from '../../theme/theme';
import { size, spacing } from '../../theme/tokens';
import type { OutlineHeading } from './body';

interface OutlineSheetProps {
  headings: OutlineHeading[];
  onSelect: (headingIndex: number) => void;
  onClosed: () => void;
}

export function OutlineSheet({ headings, onSelect, onClosed }: OutlineSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useSheet(onClosed);
  return (
    <Sheet sheet={sheet} title={t('editor.outline.title')}>
      {headings.length === 0 && (
        <EmptyState
          icon={ListTree}
          title={t('editor.outline.emptyTitle')}
          message={t('editor.outline.emptyMessage')}
        />
      )}
      {headings.map(({ index, level, text }) => (
        <Touchable
          key={index}
          onPress={() => sheet.close(() => onSelect(index))}
          style={[styles.heading, level > 1 && styles.subheading]}
        >
          <Text variant={level > 1 ? 'row' : 'label'} numberOfLines={2}>
            {text}
          </Text>
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  heading: { minHeight: size.touchTarget, justifyContent: 'center', padding: spacing.xs },
  subheading: {
    marginLeft: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 2,
    borderColor: colors.border,
  },
}));
