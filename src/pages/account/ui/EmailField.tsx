import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/shared/ui';

/** Edits `email` in the surrounding `FormProvider`. */
export function EmailField(
  props: Pick<TextFieldProps, 'enterKeyHint' | 'onSubmitEditing'>
): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller<{ email: string }>
      name="email"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('account.email')}
          value={field.value}
          onChangeText={field.onChange}
          error={fieldState.error && t('account.errors.invalidEmail')}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="email"
          textContentType="username"
          submitBehavior="submit"
          {...props}
        />
      )}
    />
  );
}
