import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { useObservable } from '../../../lib/observable';
import { useRuntime } from '../../../startup/runtime';
import { spacing } from '../../../theme/tokens';
import { describeAttachFailure } from '../describeAttachFailure';
import { FailureListSheet } from './FailureListSheet';

/** More messages would cover the page's text, so a dialog lists them. */
const MAX_INLINE_FAILURE_COUNT = 2;
const MAX_BANNER_HEIGHT = 260;

/** Shows the files that could not be attached to the page. */
export function ImportFailures({ pageId }: { pageId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { fileImporter } = useRuntime();
  const [isListOpen, setIsListOpen] = useState(false);
  const messages = useObservable(fileImporter.failures)
    .filter((failure) => failure.pageId === pageId)
    .map(({ name, reason }) => describeAttachFailure(name, reason));

  function dismissFailures(): void {
    setIsListOpen(false);
    fileImporter.dismissFailures(pageId);
  }

  if (messages.length === 0) return null;
  return (
    <>
      <ScrollView alwaysBounceVertical={false} style={styles.banner}>
        {messages.length > MAX_INLINE_FAILURE_COUNT ? (
          <Banner
            message={t('attachments.import.failed', { count: messages.length })}
            action={{
              label: t('attachments.import.showFailures'),
              onPress: () => setIsListOpen(true),
            }}
          />
        ) : (
          <Banner
            message={messages.join('\n')}
            action={{ label: t('common.ok'), onPress: dismissFailures }}
          />
        )}
      </ScrollView>
      {isListOpen && <FailureListSheet messages={messages} onClosed={dismissFailures} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { maxHeight: MAX_BANNER_HEIGHT, marginHorizontal: spacing.lg },
});
