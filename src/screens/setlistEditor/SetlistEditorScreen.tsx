import { type ReactNode, useRef } from 'react';
import type { TextInput } from 'react-native';

import { PrimaryButton } from '../../components/controls/Button';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { TextField } from '../../components/forms/TextField';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useTranslate } from '../../contexts/TranslationContext';
import { useDraft } from '../../drafts/useDraft';
import { useAction } from '../../hooks/useAction';
import { setlistFieldsSchema } from '../../model/setlist';
import type { RouteProps } from '../../navigation/routes';
import { ColorGrid } from './ColorGrid';
import { GigDatePicker } from './GigDatePicker';
import { useInitialFields } from './useInitialFields';
import { useSetlistSaver } from './useSetlistSaver';

export function SetlistEditorScreen({ route }: RouteProps<'SetlistEditor'>): ReactNode {
  const { setlistId } = route.params;
  const t = useTranslate();
  const saveFields = useSetlistSaver(setlistId);
  const runAction = useAction();
  const draft = useDraft(setlistFieldsSchema, useInitialFields(setlistId));
  const closeEditor = useDiscardGuard(draft.isDirty);
  const nameInputRef = useRef<TextInput>(null);
  const isNew = setlistId === undefined;

  async function saveSetlist(): Promise<void> {
    const fields = draft.validateFields(() => nameInputRef.current?.focus());
    if (fields) {
      await saveFields(fields);
      closeEditor();
    }
  }

  return (
    <Screen
      header={
        <Header
          title={isNew ? t('setlistEditor.newTitle') : t('setlistEditor.editTitle')}
          leadingButton="close"
          setlistColor={draft.values.color}
        />
      }
      footer={<PrimaryButton label={t('common.save')} onPress={() => runAction(saveSetlist)} />}
    >
      <FormScrollView>
        <TextField
          ref={nameInputRef}
          label={t('setlistEditor.name')}
          value={draft.values.name}
          error={draft.errors.name}
          onChangeText={name => draft.setField('name', name)}
          autoFocus={isNew}
          enterKeyHint="done"
        />
        <ColorGrid
          selectedColor={draft.values.color}
          onSelect={color => draft.setField('color', color)}
        />
        <GigDatePicker date={draft.values.date} onChange={date => draft.setField('date', date)} />
      </FormScrollView>
    </Screen>
  );
}
