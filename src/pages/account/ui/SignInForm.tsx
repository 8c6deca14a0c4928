import { type ReactElement, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsSessionExpired } from '@/entities/session';
import { type Credentials, useDependencies } from '@/shared/dependencies';
import { useAppNavigation } from '@/shared/navigation';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FormLayout,
  IconTile,
  SegmentedControl,
} from '@/shared/ui';

import { credentialSchemas, type SignInMode } from '../model/credentialSchemas';
import { useAuthForm } from '../model/useAuthForm';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const MODES: SignInMode[] = ['signIn', 'createAccount'];

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { auth } = useDependencies();
  const isSessionExpired = useIsSessionExpired();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const { form, isPending, errorReason, submitForm, clearErrors } = useAuthForm<Credentials>({
    schema: credentialSchemas[mode],
    defaultValues: { email: '', password: '' },
    sendRequest: (credentials) => auth[mode](credentials),
  });

  function changeMode(nextMode: SignInMode): void {
    setMode(nextMode);
    clearErrors();
  }

  return (
    <FormLayout>
      {isSessionExpired ? (
        <EmptyState
          picture={
            <IconTile icon="account-clock-outline" tone="warning" shape="circle" size={64} />
          }
          title={t('account.sessionExpiry.title')}
          message={t('account.sessionExpiry.message')}
        />
      ) : (
        <EmptyState
          picture={<IconTile icon="cloud-sync-outline" shape="circle" size={64} />}
          title={t('account.introTitle')}
          message={t('account.introMessage')}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('account.title')}
        options={MODES.map((value) => ({ value, label: t(`account.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      <Card className="gap-3 p-4">
        <FormProvider {...form}>
          <EmailField enterKeyHint="next" onSubmitEditing={() => form.setFocus('password')} />
          <PasswordField isNewPassword={mode === 'createAccount'} onSubmit={submitForm} />
        </FormProvider>
        {errorReason && (
          <Banner
            tone="danger"
            title={t(`account.errors.${errorReason}`)}
            message={t('account.dataKept')}
          />
        )}
        <Button label={t(`account.${mode}`)} isLoading={isPending} onPress={submitForm} />
        {mode === 'signIn' && (
          <Button
            variant="text"
            shape="pill"
            label={t('account.reset.link')}
            onPress={() => navigation.navigate('PasswordReset', { email: form.getValues('email') })}
            className="-my-1"
          />
        )}
      </Card>
    </FormLayout>
  );
}
