import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useColors } from '../../theme';
import { MAX_FONT_SCALE } from '../content/Text';

export interface InputBoxProps extends Omit<TextInputProps, 'className' | 'style'> {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  isInvalid?: boolean;
}

function getBorderClass(isInvalid: boolean, isFocused: boolean): string {
  if (isInvalid) return 'border-danger-graphic';
  return isFocused ? 'border-primary' : 'border-border';
}

export function InputBox({
  leading,
  trailing,
  isInvalid = false,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'flex-row items-center rounded-control border-[1.5px] bg-surface',
        getBorderClass(isInvalid, isFocused)
      )}
    >
      {leading}
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        // No line height: it moves the text off centre on iOS.
        className="min-h-[45px] min-w-0 flex-1 px-3 py-2 font-sans text-[15px] font-medium text-text"
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
