import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { HeaderBar } from '../../../components/HeaderBar';
import { IconButton } from '../../../components/IconButton';
import { useObservable } from '../../../lib/observable';
import { useStackNavigation } from '../../../navigation/routes';
import { radius, size, spacing } from '../../../theme/tokens';
import { isSketchEmpty } from '../sketchDoc';
import type { SketchModel } from '../SketchModel';

interface SketchHeaderProps {
  model: SketchModel;
  onSave: () => void;
}

export function SketchHeader({ model, onSave }: SketchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { past, present, future } = useObservable(model.history);
  const actions = (
    <>
      <IconButton
        icon={Undo2}
        label={t('common.undo')}
        disabled={past.length === 0}
        onPress={() => model.undoEdit()}
      />
      <IconButton
        icon={Redo2}
        label={t('sketch.redo')}
        disabled={future.length === 0}
        onPress={() => model.redoEdit()}
      />
      <Button
        label={t('common.save')}
        disabled={isSketchEmpty(present)}
        onPress={onSave}
        style={styles.saveButton}
      />
    </>
  );
  return (
    <HeaderBar
      leading={
        <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
      }
      trailing={actions}
    />
  );
}

const styles = StyleSheet.create({
  saveButton: {
    minHeight: size.touchTarget,
    marginHorizontal: spacing.sm,
    borderRadius: radius.round,
  },
});
