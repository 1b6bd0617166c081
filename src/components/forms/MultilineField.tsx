import type { ReactNode } from 'react';

import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useFormHeight } from './FormScrollView';
import { TextField, type TextFieldProps } from './TextField';

const LABEL_AND_MARGIN_HEIGHT = 44;

interface MultilineFieldProps extends TextFieldProps {
  minHeight: number;
}

/** Grows with its text up to the form's visible height, so the keyboard never hides the caret. */
export function MultilineField({ minHeight, ...fieldProps }: MultilineFieldProps): ReactNode {
  const formHeight = useFormHeight();
  const maxHeight =
    formHeight === null
      ? minHeight
      : Math.max(formHeight - LABEL_AND_MARGIN_HEIGHT, MIN_TARGET_SIZE);

  return (
    <TextField
      {...fieldProps}
      multiline
      textAlignVertical="top"
      style={{ minHeight: Math.min(minHeight, maxHeight), maxHeight }}
    />
  );
}
