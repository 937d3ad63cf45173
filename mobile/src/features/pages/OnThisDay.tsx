import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { getYear } from '../calendar/localDate';
import { getPagePreview } from './pagePreview';
import { useListPagesOfEarlierYearsQuery } from './pagesApi';
import type { PageLocation } from './pagesRepository';

interface OnThisDayProps {
  location: PageLocation;
  onOpenPage: (pageId: string) => void;
}

export function OnThisDay({ location, onOpenPage }: OnThisDayProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentData: pages = [] } = useListPagesOfEarlierYearsQuery(location);
  if (pages.length === 0) return null;
  return (
    <>
      <SectionLabel>{t('pages.onThisDay')}</SectionLabel>
      <RowGroup>
        {pages.map((page) => (
          <Touchable key={page.id} onPress={() => onOpenPage(page.id)} style={styles.row}>
            <View style={styles.year}>
              <Text variant="captionStrong" color="accent">
                {getYear(page.date)}
              </Text>
            </View>
            <Text variant="labelMedium" numberOfLines={1} style={styles.title}>
              {getPagePreview(page).title}
            </Text>
            <Icon icon={ChevronRight} size="small" color="secondary" />
          </Touchable>
        ))}
      </RowGroup>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  year: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.tint,
  },
  title: { flex: 1 },
}));
