import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { ROW_LAYOUT } from '../../components/rowLayout';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { PageSummary } from '../pages/pageListRepository';
import { getPagePreview } from '../pages/pagePreview';

interface PageChoiceProps {
  pages: PageSummary[];
  /** Null is "New page". */
  selectedPageId: string | null;
  onSelect: (pageId: string | null) => void;
}

export function PageChoice({ pages, selectedPageId, onSelect }: PageChoiceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const options = [
    { id: null, label: t('shareIn.newPage') },
    ...pages.map((page) => ({ id: page.id, label: getPagePreview(page).title })),
  ];
  return (
    <View role="radiogroup" aria-label={t('shareIn.page')}>
      <SectionLabel>{t('shareIn.page')}</SectionLabel>
      <RowGroup>
        {options.map(({ id, label }) => (
          <Touchable
            key={id ?? 'new'}
            role="radio"
            aria-checked={id === selectedPageId}
            onPress={() => onSelect(id)}
            style={styles.row}
          >
            <View style={[styles.mark, id === selectedPageId && styles.selectedMark]}>
              {id === selectedPageId && <Icon icon={Check} size="small" color="onAccent" />}
            </View>
            <Text variant="row" numberOfLines={2} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { ...ROW_LAYOUT, paddingVertical: spacing.sm },
  mark: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.secondary,
    borderRadius: radius.round,
  },
  selectedMark: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
}));
