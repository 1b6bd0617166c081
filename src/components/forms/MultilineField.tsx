import { type ReactNode, useState } from 'react';

import { useFontScale } from '../../hooks/useFontScale';
import { getLineHeight, MIN_TARGET_SIZE } from '../../theme/metrics';
import { FIELD_MARGIN, useFormHeight } from './FormScrollView';
import { FIELD_GAP, TextField, type TextFieldProps } from './TextField';

const LABEL_FONT_SIZE = 14;
const BORDER_WIDTH = 2;

interface MultilineFieldProps extends TextFieldProps {
  minHeight: number;
}

/**
 * Grows with its text until it fills the form's visible height together with its label and error, so
 * that neither the caret nor the error is hidden.
 */
export function MultilineField({ minHeight, ...fieldProps }: MultilineFieldProps): ReactNode {
  const formHeight = useFormHeight();
  const labelHeight = getLineHeight(LABEL_FONT_SIZE * useFontScale()) + FIELD_GAP;
  const [errorHeight, setErrorHeight] = useState(0);
  const reservedHeight =
    labelHeight + 2 * (FIELD_MARGIN + BORDER_WIDTH) + (fieldProps.error ? errorHeight : 0);
  const maxHeight =
    formHeight === null ? minHeight : Math.max(formHeight - reservedHeight, MIN_TARGET_SIZE);

  return (
    <TextField
      {...fieldProps}
      multiline
      textAlignVertical="top"
      onErrorLayout={event => setErrorHeight(event.nativeEvent.layout.height + FIELD_GAP)}
      style={{ minHeight: Math.min(minHeight, maxHeight), maxHeight }}
    />
  );
}
