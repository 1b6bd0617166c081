import { type ReactNode, type Ref, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { CORNER_RADIUS, FONT_FAMILIES, MIN_TARGET_SIZE } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { scaleFontSize } from '../../theme/typography';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input whose border shows focus and errors. */
export function InputBox({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactNode {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? 'accent' : 'outline';

  return (
    <Border $color={isInvalid ? 'danger' : validColor} $width={isFocused || isInvalid ? 2 : 1}>
      {leading}
      <Input
        keyboardAppearance={theme.colorScheme}
        placeholderTextColor={theme.muted}
        cursorColor={theme.accent}
        allowFontScaling={false}
        underlineColorAndroid="transparent"
        disableFullscreenUI
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Border>
  );
}

// The padding offsets the border width, so that focus does not move the text.
const Border = styled.View<{ $color: ColorToken; $width: number }>`
  flex-direction: row;
  align-items: center;
  padding: ${({ $width }) => 2 - $width}px;
  border: ${({ $width }) => $width}px solid ${({ theme, $color }) => theme[$color]};
  border-radius: ${CORNER_RADIUS}px;
  background-color: ${({ theme }) => theme.page};
`;

const Input = styled.TextInput`
  flex: 1;
  min-width: 0;
  min-height: ${MIN_TARGET_SIZE}px;
  padding: 10px 12px;
  font-family: ${FONT_FAMILIES.regular};
  font-size: ${({ theme }) => scaleFontSize(theme, 20)}px;
  color: ${({ theme }) => theme.ink};
`;
