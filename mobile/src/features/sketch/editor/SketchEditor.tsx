import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Screen } from '../../../components/Screen';
import { useServices } from '../../../device/ServicesContext';
import { useObservable } from '../../../lib/observable';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useRuntime } from '../../../startup/runtime';
import { size, spacing } from '../../../theme/tokens';
import type { SketchTarget } from '../draftsRepository';
import { addLabel, removeItem, updateLabel } from '../items';
import type { LoadedSketch } from '../loadSketch';
import type { SketchLabel } from '../sketchDoc';
import { SketchSession } from '../SketchSession';
import { FONT_SIZES } from '../tools';
import { CanvasArea } from './CanvasArea';
import { LabelSheet } from './LabelSheet';
import { ProgressOverlay } from './ProgressOverlay';
import { SketchHeader } from './SketchHeader';
import { SketchToolbar } from './SketchToolbar';
import { usePhotoInsertion } from './usePhotoInsertion';
import { useSketchSave } from './useSketchSave';
import { useToolState } from './useToolState';

interface SketchEditorProps {
  target: SketchTarget;
  initialSketch: LoadedSketch;
}

export function SketchEditor({ target, initialSketch }: SketchEditorProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { database, attachmentStorage } = useRuntime();
  const [session] = useState(
    () => new SketchSession({ database, attachmentStorage, services }, target, initialSketch),
  );
  useEffect(() => session.startAutosave(), [session]);

  const { model } = session;
  const toolState = useToolState(model);
  const hasDraftFailed = useObservable(session.hasDraftFailed);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [editedLabel, setEditedLabel] = useState<SketchLabel | 'new'>();
  const { discardDialog, leaveScreen } = useDiscardGuard(session.hasUnsavedChanges(), () =>
    session.discardChanges(),
  );
  const { isSaving, startSave, captureView } = useSketchSave(session, {
    onSaved: leaveScreen,
    onError: setErrorMessage,
  });
  const { isInserting, startInsertion, photoSheets } = usePhotoInsertion(session, {
    onInserted: toolState.selectItem,
    onError: setErrorMessage,
  });

  function saveAndLeave(): void {
    setErrorMessage(null);
    if (initialSketch.origin === 'sketch' && !session.hasUnsavedChanges()) leaveScreen();
    else startSave();
  }

  function applyLabelText(label: SketchLabel | 'new', text: string): void {
    if (label === 'new') {
      const id = services.idGenerator.generateId();
      const content = { text, colour: toolState.penColour, fontSize: FONT_SIZES.medium };
      model.applyEdit((doc) => addLabel(doc, id, content));
      toolState.selectItem(id);
    } else if (text === '') {
      model.applyEdit((doc) => removeItem(doc, label.id));
    } else {
      model.applyEdit((doc) => updateLabel(doc, label.id, { text }));
    }
  }

  return (
    <View style={styles.container}>
      {captureView}
      <Screen>
        <SketchHeader model={model} onSave={saveAndLeave} />
        <View style={styles.container}>
          <CanvasArea
            session={session}
            toolState={toolState}
            onEditLabel={() => setEditedLabel(toolState.selectedLabel)}
            onTooLarge={() => setErrorMessage(t('sketch.tooLarge'))}
          />
          {!isSaving && (errorMessage !== null || hasDraftFailed) && (
            <View style={styles.banner}>
              <Banner
                message={errorMessage ?? t('sketch.draft.failed')}
                action={
                  errorMessage === null
                    ? { label: t('common.retry'), onPress: () => void session.flushDraft() }
                    : { label: t('common.ok'), onPress: () => setErrorMessage(null) }
                }
              />
            </View>
          )}
        </View>
        <SketchToolbar
          toolState={toolState}
          onInsertPhoto={startInsertion}
          onAddLabel={() => setEditedLabel('new')}
        />
      </Screen>
      {isSaving && <ProgressOverlay label={t('sketch.saving')} />}
      {isInserting && <ProgressOverlay label={t('sketch.photo.inserting')} />}
      {editedLabel && (
        <LabelSheet
          initialText={editedLabel === 'new' ? '' : editedLabel.text}
          onSubmit={(text) => applyLabelText(editedLabel, text)}
          onClosed={() => setEditedLabel(undefined)}
        />
      )}
      {photoSheets}
      {discardDialog}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  // It takes no space, because resizing the canvas would distort a stroke in progress.
  banner: {
    position: 'absolute',
    width: '100%',
    maxWidth: size.textWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
