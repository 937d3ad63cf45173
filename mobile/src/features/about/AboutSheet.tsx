import Cloud from 'lucide-react-native/icons/cloud';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconBadge } from '../../components/IconBadge';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { spacing } from '../../theme/tokens';

const FACTS_BY_TOPIC = {
  privacy: [
    { name: 'device', icon: Smartphone },
    { name: 'sync', icon: Cloud },
    { name: 'lock', icon: Lock },
    { name: 'tracking', icon: EyeOff },
  ],
  crashReports: [
    { name: 'reportCondition', icon: UserRound },
    { name: 'reportContents', icon: Send },
    { name: 'reportOmissions', icon: EyeOff },
  ],
} as const;

export type AboutTopic = keyof typeof FACTS_BY_TOPIC;

interface AboutSheetProps {
  topic: AboutTopic;
  onClosed: () => void;
}

export function AboutSheet({ topic, onClosed }: AboutSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  return (
    <Sheet
      sheet={sheet}
      title={t(`about.topics.${topic}`)}
      footer={<Button variant="secondary" label={t('common.done')} onPress={() => sheet.close()} />}
    >
      {FACTS_BY_TOPIC[topic].map(({ name, icon }) => (
        // Focusable, so that a hardware keyboard can scroll the list.
        <View key={name} accessible tabIndex={0} style={styles.fact}>
          <IconBadge icon={icon} iconSize="medium" />
          <View style={styles.text}>
            <Text variant="label">{t(`about.facts.${name}.title`)}</Text>
            <Text color="secondary">{t(`about.facts.${name}.message`)}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, gap: spacing.xxs },
});
