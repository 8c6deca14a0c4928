import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../content/Text';
import { InputBox, type InputBoxProps } from './InputBox';

export interface TextFieldProps extends Omit<InputBoxProps, 'isInvalid'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  className?: string;
}

export function TextField({
  label,
  unit,
  hint,
  error,
  className,
  ...inputProps
}: TextFieldProps): ReactElement {
  return (
    <View className={clsx('gap-1', className)}>
      <Text variant="footnote" color="textSecondary">
        {label}
      </Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? [unit, hint].filter(Boolean).join('. ')}
        isInvalid={error !== undefined}
        trailing={
          unit !== undefined && (
            <Text variant="footnote" color="textSecondary" className="pr-3">
              {unit}
            </Text>
          )
        }
        {...inputProps}
      />
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="overline" color="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="overline" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}
