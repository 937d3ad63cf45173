import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme/tokens';

interface Explanation {
  icon: LucideIcon;
  text: string;
}

export function ExplanationCard({ items }: { items: Explanation[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <Icon icon={icon} color="accent" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, gap: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
