import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dot } from '../../../components/Dot';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { TabAccent } from '../../../theme/TabAccent';
import { size, spacing } from '../../../theme/tokens';

interface PickerOptionProps {
  label: string;
  detail?: string;
  tabColour: string | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function PickerOption({
  label,
  detail,
  tabColour,
  isSelected,
  onPress,
}: PickerOptionProps): ReactElement {
  return (
    <TabAccent colour={tabColour}>
      <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.option}>
        <Dot diameter={10} />
        <View style={styles.text}>
          <Text variant="labelMedium" numberOfLines={2}>
            {label}
          </Text>
          {detail !== undefined && (
            <Text variant="caption" color="secondary">
              {detail}
            </Text>
          )}
        </View>
        {isSelected && <Icon icon={Check} color="accent" />}
      </Touchable>
    </TabAccent>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  text: { flex: 1 },
});
