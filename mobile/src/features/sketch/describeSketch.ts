import { format } from 'date-fns/format';
import { MAX_ATTACHMENT_NAME_LENGTH } from '../../db/limits';
import { i18n } from '../../i18n/i18n';
import { takeCodePoints } from '../../lib/codePoints';
import { splitFileName } from '../../lib/fileName';
import type { Attachment } from '../attachments/attachmentsRepository';

const EXTENSION = '.png';

/** Returns the fields of a saved sketch. `origin` is the edited sketch or the annotated photo. */
export function describeSketch(
  origin: Attachment | null,
  now: Date,
): Pick<Attachment, 'kind' | 'mime' | 'name' | 'createdAt'> {
  const type = { kind: 'sketch', mime: 'image/png' } as const;
  if (origin?.kind === 'sketch') return { ...type, name: origin.name, createdAt: origin.createdAt };
  const stem = origin
    ? i18n.t('sketch.annotatedName', { name: splitFileName(origin.name).stem })
    : i18n.t('sketch.defaultName', { time: format(now, 'yyyy-MM-dd HH.mm') });
  const name = takeCodePoints(stem, MAX_ATTACHMENT_NAME_LENGTH - EXTENSION.length) + EXTENSION;
  return { ...type, name, createdAt: now.toISOString() };
}
