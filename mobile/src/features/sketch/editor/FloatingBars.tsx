import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Spinner } from '../../../components/Spinner';
import { Text } from '../../../components/Text';
import { createStylesHook } from '../../../theme/theme';
import { radius, spacing } from '../../../theme/tokens';

interface SelectionBarProps {
  kind: 'photo' | 'label';
  edge: 'top' | 'bottom';
  onEditLabel: () => void;
  onRemove: () => void;
}

/** The actions of the selected item. */
export function SelectionBar({
  kind,
  edge,
  onEditLabel,
  onRemove,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.bar, styles[edge]]}>
      {kind === 'label' && (
        <IconButton
          icon={Pencil}
          iconSize="medium"
          label={t('sketch.label.edit')}
          onPress={onEditLabel}
        />
      )}
      <IconButton
        icon={Trash}
        iconSize="medium"
        color="danger"
        label={t(`sketch.${kind}.remove`)}
        onPress={onRemove}
      />
    </View>
  );
}

/** Covers its parent, so that no touch changes the sketch during an operation. */
export function ProgressOverlay({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-modal collapsable={false} style={styles.overlay}>
      <View style={[styles.bar, styles.progressBar]}>
        <Spinner label={label} />
        <Text aria-hidden variant="label">
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, floatingShadow }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    boxShadow: floatingShadow,
  },
  top: { position: 'absolute', top: spacing.md },
  bottom: { position: 'absolute', bottom: spacing.xs },
  progressBar: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.shadow,
  },
}));
