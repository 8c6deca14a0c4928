import { type ReactElement, useState } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton, TextField } from '@/shared/ui';

import { MIN_NEW_PASSWORD_LENGTH } from '../model/credentialSchemas';

interface PasswordFieldProps {
  isNewPassword: boolean;
  onSubmit: () => void;
}

/** Edits `password` in the surrounding `FormProvider`. */
export function PasswordField({ isNewPassword, onSubmit }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const hint = isNewPassword
    ? t('account.passwordHint', { length: String(MIN_NEW_PASSWORD_LENGTH) })
    : undefined;
  return (
    <Controller<{ password: string }>
      name="password"
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t('account.password')}
          value={field.value}
          onChangeText={field.onChange}
          hint={hint}
          error={fieldState.error && (hint ?? t('account.passwordRequired'))}
          secureTextEntry={!isVisible}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete={isNewPassword ? 'new-password' : 'current-password'}
          enterKeyHint="done"
          onSubmitEditing={onSubmit}
          trailing={
            <IconButton
              icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
              color="textSecondary"
              accessibilityLabel={t(isVisible ? 'account.hidePassword' : 'account.showPassword')}
              onPress={() => setIsVisible(!isVisible)}
            />
          }
        />
      )}
    />
  );
}
