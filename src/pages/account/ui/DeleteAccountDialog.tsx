import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, DialogOverlay } from '@/shared/ui';

import { reauthenticationSchema } from '../model/credentialSchemas';
import { useAuthForm } from '../model/useAuthForm';
import { useDeleteAccount } from '../model/useDeleteAccount';
import { PasswordField } from './PasswordField';

interface DeleteAccountDialogProps {
  userId: string;
  onClose: () => void;
}

export function DeleteAccountDialog({ userId, onClose }: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteAccount = useDeleteAccount(userId);
  const { form, isPending, errorReason, submitForm } = useAuthForm({
    schema: reauthenticationSchema,
    defaultValues: { password: '' },
    sendRequest: deleteAccount,
  });
  const errorKey = errorReason === 'wrongCredentials' ? 'wrongPassword' : errorReason;

  return (
    <DialogOverlay
      isDestructive
      title={t('account.accountDeletion.title')}
      message={t('account.accountDeletion.message')}
      confirmLabel={t('common.delete')}
      isLoading={isPending}
      onConfirm={submitForm}
      onCancel={onClose}
    >
      <FormProvider {...form}>
        <PasswordField isNewPassword={false} onSubmit={submitForm} />
      </FormProvider>
      {errorKey && <Banner tone="danger" title={t(`account.errors.${errorKey}`)} />}
    </DialogOverlay>
  );
}
