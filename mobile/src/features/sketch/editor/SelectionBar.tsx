import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../theme/tokens';
import { FloatingBar } from './FloatingBar';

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
  return (
    <FloatingBar style={styles[edge]}>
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
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: spacing.md },
  bottom: { position: 'absolute', bottom: spacing.xs },
});
