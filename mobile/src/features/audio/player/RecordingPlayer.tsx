import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { ErrorState } from '../../../components/ErrorState';
import { useObservable } from '../../../lib/observable';
import { TabAccent } from '../../../theme/TabAccent';
import { size, spacing } from '../../../theme/tokens';
import type { Attachment } from '../../attachments/attachmentsRepository';
import { getPagePreview } from '../../pages/pagePreview';
import { useFindPageSummaryQuery } from '../../pages/pagesApi';
import { useListTabsQuery } from '../../tabs/tabsApi';
import { useRecordingSession } from '../useRecordingSession';
import { RecordingCover } from './RecordingCover';
import { Scrubber } from './Scrubber';
import { TransportControls } from './TransportControls';
import { usePlayer } from './usePlayer';

const RATES = [0.75, 1, 1.5, 2];

interface RecordingPlayerProps {
  attachment: Attachment;
  uri: string;
  shouldAutoplay: boolean;
}

export function RecordingPlayer({
  attachment,
  uri,
  shouldAutoplay,
}: RecordingPlayerProps): ReactElement {
  const { t } = useTranslation();
  // Playback would take the audio session from the recorder.
  const canPlay = useRecordingSession() === null;
  const player = usePlayer(uri, attachment.durationSec ?? 0, shouldAutoplay && canPlay);
  const hasFailed = useObservable(player.status).state === 'failed';
  const selectedRate = useObservable(player.rate);
  const { data: page } = useFindPageSummaryQuery(attachment.pageId);
  const { data: tabs } = useListTabsQuery();

  const controls = (
    <>
      {!canPlay && <Banner icon={Mic} message={t('audio.player.blockedByRecording')} />}
      <RecordingCover
        pageTitle={page ? getPagePreview(page).title : ''}
        createdAt={attachment.createdAt}
      />
      <Scrubber player={player} />
      <TransportControls player={player} canPlay={canPlay} />
      <ChipGroup
        label={t('audio.player.speed')}
        options={RATES.map((rate) => ({ value: rate, label: t('audio.player.rate', { rate }) }))}
        selectedValue={selectedRate}
        onSelect={(rate) => player.setRate(rate)}
      />
    </>
  );
  const failure = (
    <ErrorState
      title={t('audio.player.failed.title')}
      message={t('audio.player.failed.message')}
      onRetry={() => player.open(uri)}
    />
  );
  return (
    <TabAccent colour={tabs?.find(({ id }) => id === page?.tabId)?.colour}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasFailed ? failure : controls}
      </ScrollView>
    </TabAccent>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.textWidth,
    alignSelf: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
  },
});
