import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Image from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import PenLine from 'lucide-react-native/icons/pen-line';
import { MAX_PAGE_TITLE_LENGTH } from '../../db/limits';
import { i18n } from '../../i18n/i18n';
import { takeCodePoints } from '../../lib/codePoints';
import type { TimeFormatter } from '../calendar/timeFormatter';
import { getPagePreview } from '../pages/pagePreview';
import type { AttachmentResult, PageResult, SearchResult, TaskResult } from './searchRepository';
import { buildSnippet } from './snippet';

interface ResultDescription {
  icon: LucideIcon;
  title: string;
  detail: string;
}

const ATTACHMENT_ICONS = { photo: Image, sketch: PenLine, file: Paperclip, audio: Mic };

function describePage({ title, plainText }: PageResult, terms: string[]): ResultDescription {
  const excerpt = takeCodePoints(plainText.trimStart(), MAX_PAGE_TITLE_LENGTH);
  const preview = getPagePreview({ title, excerpt });
  const snippet = buildSnippet(plainText, terms);
  return {
    icon: NotebookText,
    title: preview.title,
    detail: snippet === preview.title ? '' : snippet,
  };
}

function describeTaskStatus({ status, timedDueAt }: TaskResult, formatTime: TimeFormatter): string {
  if (status === 'done') return i18n.t('search.task.done');
  if (timedDueAt === null) return i18n.t('search.task.open');
  return i18n.t('search.task.due', { time: formatTime(new Date(timedDueAt)) });
}

function describeAttachment({ kind, title, pageExcerpt }: AttachmentResult): ResultDescription {
  const pageTitle = getPagePreview({ title: '', excerpt: pageExcerpt }).title;
  return {
    icon: ATTACHMENT_ICONS[kind],
    title,
    detail: i18n.t('search.attachedTo', { pageTitle }),
  };
}

export function describeResult(
  result: SearchResult,
  terms: string[],
  formatTime: TimeFormatter,
): ResultDescription {
  switch (result.entity) {
    case 'page':
      return describePage(result, terms);
    case 'task':
      return {
        icon: CircleCheck,
        title: result.title,
        detail: describeTaskStatus(result, formatTime),
      };
    case 'attachment':
      return describeAttachment(result);
  }
}
