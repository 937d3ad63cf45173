import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import type { DragProps } from '../../components/SortableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { PageThumbnail } from '../attachments/PageThumbnail';
import { ConflictBadge } from '../sync/ConflictBadge';
import { PageCardDetails } from './PageCardDetails';
import type { PageSummary } from './pageListRepository';
import { getPagePreview } from './pagePreview';

interface PageCardProps {
  page: PageSummary;
  /** Shown in lists that mix Tabs. */
  tabName?: string | undefined;
  /** The page is in the editor beside the list. */
  isOpen: boolean;
  dragProps?: DragProps;
  onOpen: (pageId: string) => void;
}

export function PageCard({
  page,
  tabName,
  isOpen,
  dragProps,
  onOpen,
}: PageCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, firstLine } = getPagePreview(page);
  const subtitle = page.excerpt === '' ? t('pages.noText') : firstLine;
  return (
    <Card style={[styles.card, isOpen && styles.open]}>
      <Touchable onPress={() => onOpen(page.id)} style={styles.content} {...dragProps}>
        <View style={styles.text}>
          {tabName !== undefined && (
            <Text variant="captionStrong" color="accent" numberOfLines={1}>
              {tabName}
            </Text>
          )}
          {page.conflictOfPageId !== null && <ConflictBadge />}
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text color="secondary" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <PageCardDetails page={page} />
        </View>
        {page.firstImageId !== null && (
          <PageThumbnail firstImageId={page.firstImageId} path={page.thumbnailPath} />
        )}
      </Touchable>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginBottom: spacing.md },
  open: { backgroundColor: colors.tint, borderColor: colors.accent },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
}));
