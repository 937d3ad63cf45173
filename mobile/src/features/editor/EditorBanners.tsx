import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { CONTENT_COLUMN } from '../../components/useListContentStyle';
import { MAX_BODY_MEGABYTES, MAX_LIST_DEPTH, MAX_PAGE_TITLE_LENGTH } from '../../db/limits';
import { useObservable } from '../../lib/observable';
import { spacing } from '../../theme/tokens';
import type { EditorBridge } from './EditorBridge';

const LIMITS = {
  bodyMegabytes: MAX_BODY_MEGABYTES,
  listDepth: MAX_LIST_DEPTH,
  titleLength: MAX_PAGE_TITLE_LENGTH,
};

export function EditorBanners({
  bridge,
  children,
}: PropsWithChildren<{ bridge: EditorBridge }>): ReactElement {
  const { t } = useTranslation();
  const saveStatus = useObservable(bridge.session.saveStatus);
  const documentStatus = useObservable(bridge.documentStatus);
  const notice = useObservable(bridge.notice);
  return (
    <View style={styles.banners}>
      {saveStatus === 'failed' && (
        <Banner
          message={t('editor.saveFailed')}
          action={{ label: t('common.retry'), onPress: () => void bridge.session.save() }}
        />
      )}
      {documentStatus === 'readOnly' && (
        <Banner color="accent" icon={Info} message={t('editor.notices.readOnly')} />
      )}
      {notice && (
        <Banner
          color="accent"
          icon={Info}
          message={t(`editor.notices.${notice}`, LIMITS)}
          action={{ label: t('common.ok'), onPress: () => bridge.notice.set(null) }}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ banners: { ...CONTENT_COLUMN, gap: spacing.sm } });
