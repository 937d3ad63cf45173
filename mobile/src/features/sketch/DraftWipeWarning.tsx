import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useListSketchDraftsQuery } from './sketchApi';

/** For the confirmation of a wipe. Drafts never sync, so no count of unsynced changes has them. */
export function DraftWipeWarning(): ReactElement | null {
  const { t } = useTranslation();
  const draftCount = useListSketchDraftsQuery().data?.length ?? 0;
  if (draftCount === 0) return null;
  return <Banner icon={PenLine} message={t('sketch.draft.wipeWarning', { count: draftCount })} />;
}
