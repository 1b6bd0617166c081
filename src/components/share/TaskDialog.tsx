import { type ReactNode, type Ref, useImperativeHandle, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { PaddedColumn, Row } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { TaskProgressBar } from '../backup/TaskProgressBar';
import { Button } from '../controls/Button';
import { DialogFrame } from '../dialogs/DialogFrame';

export interface TaskDialogHandle {
  setFraction(fraction: number): void;
}

interface TaskDialogProps {
  title: string;
  ref: Ref<TaskDialogHandle>;
  onCancel(): void;
}

/** Shows a spinner, and also a bar once the task has reported a fraction. */
export function TaskDialog({ title, ref, onCancel }: TaskDialogProps): ReactNode {
  const t = useTranslate();
  const theme = useTheme();
  const [fraction, setFraction] = useState<number | null>(null);
  useImperativeHandle(ref, () => ({ setFraction }), []);

  return (
    <DialogFrame title={title} placement="center" onCancel={onCancel}>
      <PaddedColumn gap={16}>
        <Row gap={12}>
          <ActivityIndicator color={theme.accent} size="large" aria-hidden />
          <BodyText weight="medium">{title}</BodyText>
        </Row>
        {fraction !== null && <TaskProgressBar label={title} fraction={fraction} />}
        <Button label={t('common.cancel')} onPress={onCancel} />
      </PaddedColumn>
    </DialogFrame>
  );
}
