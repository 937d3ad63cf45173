import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useSheet } from '../../../components/useSheet';
import { spacing } from '../../../theme/tokens';

const NAMES_PER_PAGE = 100;

interface MissingFilesProps {
  fileNames: string[];
  /** Says why the files are missing. */
  explanation: string;
}

function MissingFilesSheet({
  fileNames,
  explanation,
  onClosed,
}: MissingFilesProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const [visibleCount, setVisibleCount] = useState(NAMES_PER_PAGE);
  const closeButton = (
    <Button variant="secondary" label={t('common.ok')} onPress={() => sheet.close()} />
  );
  return (
    <Sheet sheet={sheet} title={t('backup.missing.title')} footer={closeButton}>
      <View style={styles.list}>
        <Text color="secondary">{explanation}</Text>
        {fileNames.slice(0, visibleCount).map((fileName, index) => (
          <Text key={index} variant="labelMedium">
            {fileName}
          </Text>
        ))}
        {visibleCount < fileNames.length && (
          <Button
            variant="link"
            label={t('backup.missing.showMore')}
            onPress={() => setVisibleCount(visibleCount + NAMES_PER_PAGE)}
          />
        )}
      </View>
    </Sheet>
  );
}

/** Renders nothing if `fileNames` is empty. */
export function MissingFilesNotice(props: MissingFilesProps): ReactElement | null {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (props.fileNames.length === 0) return null;
  return (
    <>
      <Banner
        message={t('backup.missing.count', { count: props.fileNames.length })}
        action={{ label: t('backup.missing.show'), onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <MissingFilesSheet {...props} onClosed={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md, paddingHorizontal: spacing.xs } });
