import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { size, spacing } from '../../../theme/tokens';
import { FailedUploadsBanner } from '../../media/FailedUploadsBanner';
import { DraftBanners } from '../../sketch/DraftBanners';
import { useListAttachmentsQuery } from '../attachmentsApi';
import type { Attachment } from '../attachmentsRepository';
import { RenameSheet } from '../RenameSheet';
import { AddAttachmentButton } from './AddAttachmentButton';
import { ImportFailures } from './ImportFailures';
import { ImportStatus } from './ImportStatus';
import { TileList } from './TileList';
import { TileMenu } from './TileMenu';

interface AttachmentStripProps {
  pageId: string;
  /** Hides the strip without unmounting it. */
  isCollapsed: boolean;
}

export function AttachmentStrip({ pageId, isCollapsed }: AttachmentStripProps): ReactElement {
  const { t } = useTranslation();
  const { currentData: attachments, isError, refetch } = useListAttachmentsQuery(pageId);
  const [menuAttachment, setMenuAttachment] = useState<Attachment | null>(null);
  const [renamedAttachment, setRenamedAttachment] = useState<Attachment | null>(null);
  const hasLoadFailed = !attachments && isError;

  return (
    <View
      role="group"
      aria-label={t('attachments.title')}
      style={[styles.strip, isCollapsed && styles.collapsed]}
    >
      <DraftBanners pageId={pageId} />
      <FailedUploadsBanner pageId={pageId} style={styles.banner} />
      <ImportFailures pageId={pageId} />
      <ImportStatus pageId={pageId} />
      {hasLoadFailed && (
        <View style={styles.banner}>
          <Banner
            message={t('attachments.loadFailed')}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        </View>
      )}
      <View style={styles.row}>
        <AddAttachmentButton
          pageId={pageId}
          isLabelled={hasLoadFailed || attachments?.length === 0}
        />
        {attachments && <TileList attachments={attachments} onOpenMenu={setMenuAttachment} />}
      </View>
      {menuAttachment && (
        <TileMenu
          attachment={menuAttachment}
          onRename={setRenamedAttachment}
          onClosed={() => setMenuAttachment(null)}
        />
      )}
      {renamedAttachment && (
        <RenameSheet attachment={renamedAttachment} onClosed={() => setRenamedAttachment(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    width: '100%',
    maxWidth: size.textWidth + 2 * spacing.lg,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  collapsed: { display: 'none' },
  banner: { marginHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.lg },
});
