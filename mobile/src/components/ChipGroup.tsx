import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/tokens';
import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  /** The accessibility label. */
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A single choice, as chips that fill the width. They wrap in pairs, so four form two even rows. */
export function ChipGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  const pairs = options.flatMap((_, index) =>
    index % 2 === 0 ? [options.slice(index, index + 2)] : [],
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {pairs.map((pair, pairIndex) => (
        <View key={pairIndex} style={[styles.group, styles.pair, { flexGrow: pair.length }]}>
          {pair.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              aria-checked={option.value === selectedValue}
              label={option.label}
              variant={option.value === selectedValue ? 'selected' : 'outlined'}
              onPress={() => onSelect(option.value)}
              style={styles.chip}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  pair: { maxWidth: '100%' },
  chip: { flexGrow: 1 },
});
