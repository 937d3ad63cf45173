import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { useStackNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { getDraftId } from './draftsRepository';
import { useListSketchDraftsQuery } from './sketchApi';

/** Offers each unsaved sketch of the page. */
export function DraftBanners({ pageId }: { pageId: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data: targets = [] } = useListSketchDraftsQuery();
  return targets
    .filter((target) => target.pageId === pageId)
    .map((target) => (
      <View key={getDraftId(target)} style={styles.banner}>
        <Banner
          color="accent"
          icon={PenLine}
          message={t('sketch.draft.unsaved')}
          action={{
            label: t('sketch.draft.continue'),
            onPress: () => navigation.navigate('Sketch', target),
          }}
        />
      </View>
    ));
}

const styles = StyleSheet.create({ banner: { marginHorizontal: spacing.lg } });
