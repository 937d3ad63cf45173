import Check from 'lucide-react-native/icons/check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListTree from 'lucide-react-native/icons/list-tree';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { Dot } from '../../components/Dot';
import { HeaderBar } from '../../components/HeaderBar';
import { IconButton } from '../../components/IconButton';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/tokens';
import { useIsCompactHeader } from '../../theme/useIsCompactHeader';
import { RecordButton } from '../audio/RecordButton';
import { useCalendar } from '../calendar/CalendarContext';
import type { LocalDate } from '../calendar/localDate';
import { CommandButton } from './CommandButton';
import type { EditorBridge } from './EditorBridge';
import type { EditorSheetName } from './EditorSheets';
import { useHasDocumentStatus } from './useHasDocumentStatus';
import { useIsTyping } from './useIsTyping';

/** A longer name follows the date, so that the chip truncates the name and keeps the date. */
const MAX_LEADING_TAB_NAME_LENGTH = 8;

interface EditorHeaderProps {
  bridge: EditorBridge;
  leading: ReactElement;
  pageId: string;
  tabName: string;
  date: LocalDate;
  onOpenSheet: (name: EditorSheetName) => void;
}

export function EditorHeader({
  bridge,
  leading,
  pageId,
  tabName,
  date,
  onOpenSheet,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isTyping = useIsTyping(bridge);
  const isEditable = useHasDocumentStatus(bridge, 'editable');
  const { formatDate } = useCalendar();
  const isCompact = useIsCompactHeader();
  const formattedDate = formatDate(date, isCompact ? 'dayMonth' : 'short');
  const location =
    tabName.length > MAX_LEADING_TAB_NAME_LENGTH
      ? `${formattedDate} · ${tabName}`
      : `${tabName} · ${formattedDate}`;

  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('editor.moreActions')}
      onPress={() => onOpenSheet('menu')}
    />
  );
  const typingActions = (
    <>
      <CommandButton bridge={bridge} command="undo" />
      <CommandButton bridge={bridge} command="redo" />
      {menuButton}
      <IconButton
        icon={Check}
        color="accent"
        label={t('common.done')}
        onPress={() => bridge.sendRequest({ type: 'blur' })}
      />
    </>
  );
  const readingActions = (
    <>
      <RecordButton pageId={pageId} />
      <IconButton
        icon={ListTree}
        label={t('editor.outline.title')}
        disabled={!isEditable}
        onPress={() => onOpenSheet('outline')}
      />
      {menuButton}
    </>
  );
  return (
    <HeaderBar leading={leading} trailing={isTyping ? typingActions : readingActions}>
      <Chip
        variant="tinted"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        // The typing actions leave room for the date only.
        leading={!isTyping && !isCompact && <Dot />}
        label={isTyping ? formatDate(date, 'dayMonth') : location}
        aria-label={t('editor.location', { location })}
        onPress={() => onOpenSheet('move')}
      />
    </HeaderBar>
  );
}
