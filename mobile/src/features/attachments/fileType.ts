import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Image from 'lucide-react-native/icons/image';
import Presentation from 'lucide-react-native/icons/presentation';
import { i18n } from '../../i18n/i18n';
import type { AccentName } from '../../theme/palette';
import { formatFileSize } from './formatFileSize';

interface FileType {
  name:
    | 'pdf'
    | 'image'
    | 'audio'
    | 'video'
    | 'spreadsheet'
    | 'presentation'
    | 'document'
    | 'archive'
    | 'other';
  icon: LucideIcon;
  accentName: AccentName;
}

/** The first pattern that matches the MIME type applies. */
const FILE_TYPES: [RegExp, FileType][] = [
  [/^application\/pdf$/, { name: 'pdf', icon: FileText, accentName: 'rose' }],
  [/^image\//, { name: 'image', icon: Image, accentName: 'teal' }],
  [/^audio\//, { name: 'audio', icon: AudioLines, accentName: 'violet' }],
  [/^video\//, { name: 'video', icon: Film, accentName: 'pink' }],
  [
    /spreadsheet|excel|numbers|csv|comma-separated/,
    { name: 'spreadsheet', icon: FileSpreadsheet, accentName: 'green' },
  ],
  [
    /presentation|powerpoint|keynote/,
    { name: 'presentation', icon: Presentation, accentName: 'amber' },
  ],
  [/text|word|pages|rtf|epub/, { name: 'document', icon: FileText, accentName: 'blue' }],
  [/zip|tar$|rar$|compressed/, { name: 'archive', icon: FileArchive, accentName: 'slate' }],
];
const OTHER_FILE_TYPE: FileType = { name: 'other', icon: File, accentName: 'slate' };

export function getFileType(mime: string): FileType {
  return FILE_TYPES.find(([pattern]) => pattern.test(mime))?.[1] ?? OTHER_FILE_TYPE;
}

/** For example "PDF · 840 KB". */
export function formatTypeAndSize({
  mime,
  sizeBytes,
}: {
  mime: string;
  sizeBytes: number;
}): string {
  return `${i18n.t(`attachments.type.${getFileType(mime).name}`)} · ${formatFileSize(sizeBytes)}`;
}
