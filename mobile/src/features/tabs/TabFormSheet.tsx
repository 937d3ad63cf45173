import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/FormSheet';
import { SectionLabel } from '../../components/SectionLabel';
import { TextField } from '../../components/TextField';
import { useSheet } from '../../components/useSheet';
import { MAX_TAB_NAME_LENGTH } from '../../db/limits';
import { countCodePoints } from '../../lib/codePoints';
import { normalizeLine } from '../../lib/normalizeLine';
import { ACCENT_NAMES, APP_ACCENT, getTabColour } from '../../theme/palette';
import { TabAccent } from '../../theme/TabAccent';
import { spacing } from '../../theme/tokens';
import { ColourPicker } from './ColourPicker';
import { validateTabName } from './tabName';
import { useCreateTabMutation, useListTabsQuery, useUpdateTabMutation } from './tabsApi';
import type { Tab } from './tabsRepository';

interface TabFormSheetProps {
  /** The Tab to edit. Without it the form creates one. */
  tab?: Tab;
  onCreated?: (tabId: string) => void;
  onClosed: () => void;
}

function findUnusedColour(tabs: Tab[]): string {
  const unusedColour = ACCENT_NAMES.map(getTabColour).find((colour) =>
    tabs.every((tab) => tab.colour !== colour),
  );
  return unusedColour ?? getTabColour(APP_ACCENT);
}

export function TabFormSheet({ tab, onCreated, onClosed }: TabFormSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet(onClosed);
  const inputRef = useRef<TextInput>(null);
  const { data: tabs = [] } = useListTabsQuery();
  const [createTab, creation] = useCreateTabMutation();
  const [updateTab, update] = useUpdateTabMutation();
  const [nameInput, setNameInput] = useState(tab?.name ?? '');
  const [colour, setColour] = useState(tab?.colour ?? findUnusedColour(tabs));
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const mutation = tab ? update : creation;
  const name = normalizeLine(nameInput);
  const nameError = validateTabName(name);
  const errorMessage =
    nameError && (hasSubmitted || nameError === 'nameTooLong')
      ? t(`tabs.form.${nameError}`, { limit: MAX_TAB_NAME_LENGTH, length: countCodePoints(name) })
      : undefined;

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (nameError || mutation.isLoading || mutation.isSuccess) return;
    const { data: createdId, error } = await (tab
      ? updateTab({ id: tab.id, name, colour })
      : createTab({ name, colour }));
    if (typeof createdId === 'string') onCreated?.(createdId);
    if (!error) sheet.close();
  }

  const footer = (
    <>
      {mutation.isError && <Banner message={t('common.writeFailed')} />}
      <Button
        label={t(tab ? 'common.save' : 'tabs.form.create')}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <TabAccent colour={colour}>
      <FormSheet
        sheet={sheet}
        hasUnsavedChanges={tab ? name !== tab.name || colour !== tab.colour : name !== ''}
        title={t(tab ? 'tabs.form.editTitle' : 'tabs.form.createTitle')}
        footer={footer}
        onShow={() => inputRef.current?.focus()}
      >
        <View style={styles.nameField}>
          <TextField
            ref={inputRef}
            label={t('tabs.form.name')}
            placeholder={t('tabs.form.namePlaceholder')}
            value={nameInput}
            error={errorMessage}
            enterKeyHint="done"
            submitBehavior="submit"
            onChangeText={setNameInput}
            onSubmitEditing={() => void submitForm()}
          />
        </View>
        <SectionLabel>{t('tabs.form.colour')}</SectionLabel>
        <ColourPicker selectedColour={colour} onSelect={setColour} />
      </FormSheet>
    </TabAccent>
  );
}

const styles = StyleSheet.create({ nameField: { marginTop: spacing.sm } });
