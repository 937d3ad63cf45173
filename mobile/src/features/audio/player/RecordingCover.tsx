import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Timestamp } from '../../../db/entities';
import { createStylesHook, useTheme } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';
import { useIsCompactWindow } from '../../../theme/useIsCompactWindow';
import { useCalendar } from '../../calendar/CalendarContext';
import { toLocalDate } from '../../calendar/localDate';

const GLYPH_SIZE = 88;
const GLYPH_STROKE_WIDTH = 1.5;

interface RecordingCoverProps {
  pageTitle: string;
  createdAt: Timestamp;
}

/** Says where and when a recording was made. */
export function RecordingCover({ pageTitle, createdAt }: RecordingCoverProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useCalendar();
  const isCompact = useIsCompactWindow();
  const instant = new Date(createdAt);
  return (
    <View style={styles.cover}>
      {!isCompact && (
        <View aria-hidden style={styles.glyph}>
          <AudioLines size={GLYPH_SIZE} strokeWidth={GLYPH_STROKE_WIDTH} color={colors.accent} />
        </View>
      )}
      <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={2} style={styles.text}>
        {pageTitle}
      </Text>
      <Text variant="chip" color="accent" style={styles.text}>
        {t('audio.player.recordedAt', {
          date: formatDate(toLocalDate(instant), 'long'),
          time: formatTime(instant),
        })}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
    backgroundColor: colors.tint,
    borderRadius: radius.sheet,
  },
  glyph: { marginBottom: spacing.lg },
  text: { textAlign: 'center' },
}));
