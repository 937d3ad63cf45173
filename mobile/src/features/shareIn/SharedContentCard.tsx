import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { SharedContent } from '../../device/shareIntents';
import { size, spacing } from '../../theme/tokens';
import { describeAttachFailure } from '../attachments/describeAttachFailure';
import { formatTypeAndSize } from '../attachments/fileType';
import { FileTypeIcon } from '../attachments/FileTypeIcon';
import { Thumbnail } from '../attachments/Thumbnail';
import type { SharedFile } from './useSharedFiles';

const COLLAPSED_FILE_COUNT = 3;
/** Fills the preview's lines. Layout would otherwise measure the whole text, which can be megabytes. */
const MAX_PREVIEW_LENGTH = 500;
const LINK_PATTERN = /^https?:\/\/\S+$/;

function FileRow({ file }: { file: SharedFile }): ReactElement {
  const { failureReason } = file;
  return (
    <View style={styles.row}>
      {file.kind === 'photo' && !failureReason ? (
        <Thumbnail uri={file.uri} edgeLength={size.touchTarget} />
      ) : (
        <FileTypeIcon hasBackground mime={file.mime} />
      )}
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {file.name}
        </Text>
        <Text variant="caption" color={failureReason ? 'danger' : 'secondary'}>
          {failureReason
            ? describeAttachFailure(file.name, failureReason)
            : formatTypeAndSize(file)}
        </Text>
      </View>
    </View>
  );
}

function TextRow({ content: { title, text } }: { content: SharedContent }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <FileTypeIcon hasBackground mime="text/plain" />
      <View style={styles.text}>
        <Text variant="label" numberOfLines={2}>
          {title || t(LINK_PATTERN.test(text) ? 'shareIn.link' : 'shareIn.text')}
        </Text>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {text.slice(0, MAX_PREVIEW_LENGTH)}
        </Text>
      </View>
    </View>
  );
}

interface SharedContentCardProps {
  content: SharedContent;
  files: SharedFile[];
}

export function SharedContentCard({ content, files }: SharedContentCardProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFiles = files.filter(
    (file, index) => isExpanded || index < COLLAPSED_FILE_COUNT || file.failureReason,
  );
  const hiddenCount = files.length - visibleFiles.length;
  return (
    <RowGroup>
      {content.text !== '' && <TextRow content={content} />}
      {visibleFiles.map((file) => (
        <FileRow key={file.uri} file={file} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          color="accent"
          label={t('shareIn.showMore', { count: hiddenCount })}
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
});
