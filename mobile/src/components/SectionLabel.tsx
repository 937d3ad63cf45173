import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/theme';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

interface SectionLabelProps {
  children: string;
  color?: ColorName;
}

export function SectionLabel({ children, color = 'secondary' }: SectionLabelProps): ReactElement {
  return (
    <Text role="heading" variant="section" color={color} style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xl, marginBottom: spacing.sm, marginHorizontal: spacing.xs },
});
