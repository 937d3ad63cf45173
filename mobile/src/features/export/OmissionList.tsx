import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconBadge } from '../../components/IconBadge';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import { getFileType } from '../attachments/fileType';
import type { Omission } from './collectFiles';

export function OmissionList({ omissions }: { omissions: Omission[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {omissions.map(({ attachment, reason }) => (
        <View key={attachment.id} accessible style={styles.row}>
          <IconBadge icon={getFileType(attachment.mime).icon} color="secondary" />
          <View style={styles.text}>
            <Text variant="labelMedium" numberOfLines={2}>
              {attachment.name}
            </Text>
            <Text variant="caption" color="secondary">
              {t(`export.omitted.${reason}`)}
            </Text>
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
