import { type ReactNode, useRef } from 'react';
import { KeyboardAvoidingView, StyleSheet, type TextInput } from 'react-native';

import { Button } from '../../components/controls/Button';
import { ButtonRow } from '../../components/controls/ButtonRow';
import { DialogFrame } from '../../components/dialogs/DialogFrame';
import { FormScrollView } from '../../components/forms/FormScrollView';
import { TextField } from '../../components/forms/TextField';
import { useTranslate } from '../../contexts/TranslationContext';
import { useDraft } from '../../drafts/useDraft';
import { sectionFieldsSchema } from '../../model/section';
import { Fill } from '../../theme/layout';
import { Heading } from '../../theme/typography';

interface SectionNameDialogProps {
  title: string;
  initialName: string;
  onClose(name: string | null): void;
}

const nameSchema = sectionFieldsSchema.pick({ name: true });

export function SectionNameDialog({
  title,
  initialName,
  onClose,
}: SectionNameDialogProps): ReactNode {
  const t = useTranslate();
  const draft = useDraft(nameSchema, { name: initialName });
  const inputRef = useRef<TextInput>(null);

  function submitName(): void {
    const fields = draft.validateFields(() => inputRef.current?.focus());
    if (fields) {
      onClose(fields.name);
    }
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
      <Fill>
        <DialogFrame title={title} placement="center" onCancel={() => onClose(null)}>
          <FormScrollView>
            <Heading size={24}>{title}</Heading>
            <TextField
              ref={inputRef}
              label={t('setlistEditor.name')}
              value={draft.values.name}
              error={draft.errors.name}
              onChangeText={name => draft.setField('name', name)}
              onSubmitEditing={submitName}
              enterKeyHint="done"
              autoFocus
              selectTextOnFocus
            />
            <ButtonRow>
              <Button label={t('common.cancel')} onPress={() => onClose(null)} />
              <Button variant="filled" label={t('common.save')} onPress={submitName} />
            </ButtonRow>
          </FormScrollView>
        </DialogFrame>
      </Fill>
    </KeyboardAvoidingView>
  );
}
