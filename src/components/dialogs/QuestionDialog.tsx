import type { ReactNode } from 'react';
import styled from 'styled-components/native';

import { useTranslate } from '../../contexts/TranslationContext';
import { usePhoneLandscape } from '../../hooks/usePhoneLandscape';
import { useScrollOverflow } from '../../hooks/useScrollOverflow';
import { PaddedColumn } from '../../theme/layout';
import { BodyText } from '../../theme/typography';
import { Button, type ButtonVariant } from '../controls/Button';
import { ButtonRow } from '../controls/ButtonRow';
import { OverflowIndicator } from '../layout/OverflowIndicator';
import { DialogFrame } from './DialogFrame';
import { DialogTitle } from './DialogTitle';

export interface Question<Value> {
  title: string;
  message: string;
  /** Shown below `message`. */
  details?: ReactNode;
  answers: readonly { value: Value; label: string; variant: ButtonVariant }[];
  cancelLabel?: string;
}

interface QuestionDialogProps<Value> extends Question<Value> {
  onClose(value: Value | null): void;
}

export function QuestionDialog<Value>({
  title,
  message,
  details,
  answers,
  cancelLabel,
  onClose,
}: QuestionDialogProps<Value>): ReactNode {
  const t = useTranslate();
  const { hasMoreBelow, scrollProps } = useScrollOverflow();
  // Three buttons would wrap unevenly.
  const isStacked = !usePhoneLandscape() && answers.length > 1;

  return (
    <DialogFrame title={title} placement="center" onCancel={() => onClose(null)}>
      <MessageArea>
        <MessageScrollView tabIndex={0} {...scrollProps}>
          <PaddedColumn>
            <DialogTitle title={title} />
            <BodyText color="muted">{message}</BodyText>
            {details}
          </PaddedColumn>
        </MessageScrollView>
        {hasMoreBelow && <OverflowIndicator />}
      </MessageArea>
      <Answers isStacked={isStacked}>
        <Button label={cancelLabel ?? t('common.cancel')} onPress={() => onClose(null)} />
        {answers.map(({ value, label, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
        ))}
      </Answers>
    </DialogFrame>
  );
}

const MessageArea = styled.View`
  flex-shrink: 1;
`;

const MessageScrollView = styled.ScrollView`
  flex-grow: 0;
`;

// Stacked answers end with Cancel.
const Answers = styled(ButtonRow)`
  flex-wrap: wrap-reverse;
  margin: 4px 16px 16px;
`;
