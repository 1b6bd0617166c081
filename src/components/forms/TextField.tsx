import { type ReactNode, type RefObject, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, type LayoutChangeEvent, type TextInput, type View } from 'react-native';

import { useTranslate } from '../../contexts/TranslationContext';
import type { FieldError } from '../../drafts/draftReducer';
import { MAX_BPM, MIN_BPM } from '../../model/song';
import { Column, Fill, Row } from '../../theme/layout';
import { Caption, FieldLabel } from '../../theme/typography';
import { Icon } from '../controls/Icon';
import { useSetFocusedField } from './FormScrollView';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: FieldError;
  /** Shown below the input while there is no error. */
  helperText?: string;
  /** A control that takes the second half of the input's row. */
  accessory?: ReactNode;
  /** The input that the Return key moves to. */
  nextInputRef?: RefObject<TextInput | null>;
  onBlur?(): void;
  onErrorLayout?(event: LayoutChangeEvent): void;
}

export const FIELD_GAP = 4;

/** A labelled input with its validation error. Must be inside a FormScrollView. */
export function TextField({
  label,
  error,
  helperText,
  accessory,
  nextInputRef,
  onBlur,
  onErrorLayout,
  ...inputProps
}: TextFieldProps): ReactNode {
  const t = useTranslate();
  const containerRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useSetFocusedField();
  const errorMessage =
    error &&
    t(`fieldErrors.${error.code}`, {
      length: error.length,
      maxLength: error.maxLength,
      min: MIN_BPM,
      max: MAX_BPM,
    });

  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
    }
  }, [label, errorMessage]);

  // Each validation creates a new `error`, so a repeated Save also scrolls back to the field.
  useEffect(() => {
    if (isFocused) {
      setFocusedField(containerRef.current, error ? 'bottom' : 'top');
      return () => setFocusedField(null);
    }
  }, [isFocused, error, setFocusedField]);

  return (
    <Column ref={containerRef} gap={FIELD_GAP} collapsable={false}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <Row>
        <Fill>
          <InputBox
            aria-label={label}
            isInvalid={error !== undefined}
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            autoCorrect={inputProps.multiline ?? false}
            {...(nextInputRef && {
              enterKeyHint: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => nextInputRef.current?.focus(),
            })}
            {...inputProps}
          />
        </Fill>
        {accessory !== undefined && <Fill>{accessory}</Fill>}
      </Row>
      {helperText !== undefined && !error && <Caption size={15}>{helperText}</Caption>}
      {errorMessage !== undefined && (
        <Row role="alert" accessible gap={4} onLayout={onErrorLayout}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <Caption color="danger">{errorMessage}</Caption>
        </Row>
      )}
    </Column>
  );
}
