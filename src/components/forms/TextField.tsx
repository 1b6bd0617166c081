import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { AccessibilityInfo, type TextInput, type View } from 'react-native';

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
  /** A control beside the input. */
  accessory?: ReactNode;
  /** The input that the Return key moves to. */
  nextInputRef?: RefObject<TextInput | null>;
}

/** A labelled input with its validation error. Must be inside a FormScrollView. */
export function TextField({
  label,
  error,
  accessory,
  nextInputRef,
  ...inputProps
}: TextFieldProps): ReactNode {
  const t = useTranslate();
  const containerRef = useRef<View>(null);
  const setFocusedField = useSetFocusedField();
  const errorMessage =
    error &&
    t(`fieldErrors.${error.code}`, { maxLength: error.maxLength, min: MIN_BPM, max: MAX_BPM });

  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${errorMessage}`);
    }
  }, [label, errorMessage]);

  return (
    <Column ref={containerRef} gap={4} collapsable={false}>
      <FieldLabel aria-hidden>{label}</FieldLabel>
      <Row>
        <Fill>
          <InputBox
            aria-label={label}
            isInvalid={error !== undefined}
            onFocus={() => setFocusedField(containerRef.current)}
            onBlur={() => setFocusedField(null)}
            autoCorrect={inputProps.multiline ?? false}
            {...(nextInputRef && {
              enterKeyHint: 'next',
              submitBehavior: 'submit',
              onSubmitEditing: () => nextInputRef.current?.focus(),
            })}
            {...inputProps}
          />
        </Fill>
        {accessory}
      </Row>
      {errorMessage !== undefined && (
        <Row role="alert" accessible gap={4}>
          <Icon name="alert-circle-outline" size={18} color="danger" />
          <Caption color="danger">{errorMessage}</Caption>
        </Row>
      )}
    </Column>
  );
}
