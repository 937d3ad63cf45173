import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { CONTENT_COLUMN } from '../../components/useListContentStyle';
import { createStylesHook } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import type { EditorBridge } from '../editor/EditorBridge';
import { useIsTyping } from '../editor/useIsTyping';
import { useFindPageSummaryQuery } from '../pages/pagesApi';

interface ConflictNoticeProps {
  bridge: EditorBridge;
  originalPageId: string;
  onOpenPage: (pageId: string) => void;
}

/** Explains a Conflict copy above its text. It is hidden while the user types. */
export function ConflictNotice({
  bridge,
  originalPageId,
  onOpenPage,
}: ConflictNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTyping = useIsTyping(bridge);
  const { data: original } = useFindPageSummaryQuery(originalPageId);
  if (isTyping || original === undefined) return null;
  return (
    <View style={CONTENT_COLUMN}>
      <View style={styles.notice}>
        <Text variant="chip">
          {t(original ? 'sync.conflict.explanation' : 'sync.conflict.originalDeleted')}
        </Text>
        {original && (
          <Button
            variant="link"
            icon={ArrowRight}
            label={t('sync.conflict.openOriginal')}
            onPress={() => onOpenPage(originalPageId)}
            style={styles.link}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  notice: {
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.tint,
    borderRadius: radius.card,
  },
  link: { alignSelf: 'flex-start', marginBottom: -spacing.sm, paddingHorizontal: 0 },
}));
