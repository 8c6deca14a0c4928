import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/entities/preferences';
import { useDependencies } from '@/shared/dependencies';
import type { PageProps } from '@/shared/navigation';
import { Banner, Button, Card, EmptyState, FormLayout, IconTile, StackScreen } from '@/shared/ui';

import { passwordResetSchema } from '../model/credentialSchemas';
import { useAuthForm } from '../model/useAuthForm';
import { EmailField } from './EmailField';

export function PasswordResetPage({ navigation, route }: PageProps<'PasswordReset'>): ReactElement {
  const { t } = useTranslation();
  const { auth } = useDependencies();
  const { language } = usePreferences();
  const { form, isPending, errorReason, acceptedValues, submitForm } = useAuthForm({
    schema: passwordResetSchema,
    defaultValues: { email: route.params.email },
    sendRequest: ({ email }) => auth.sendPasswordReset(email, language),
  });

  return (
    <StackScreen title={t('account.reset.title')}>
      <FormLayout>
        {acceptedValues ? (
          <EmptyState
            picture={
              <IconTile icon="email-check-outline" tone="success" shape="circle" size={64} />
            }
            title={t('account.reset.sentTitle')}
            message={t('account.reset.sentMessage', { email: acceptedValues.email })}
          >
            <Button
              label={t('account.reset.backToSignIn')}
              onPress={() => navigation.popTo('Account')}
              className="self-stretch"
            />
          </EmptyState>
        ) : (
          <>
            <EmptyState
              picture={<IconTile icon="lock-reset" shape="circle" size={64} />}
              title={t('account.reset.link')}
              message={t('account.reset.message')}
            />
            <Card className="gap-3 p-4">
              <FormProvider {...form}>
                <EmailField enterKeyHint="send" onSubmitEditing={submitForm} />
              </FormProvider>
              {errorReason && <Banner tone="danger" title={t(`account.errors.${errorReason}`)} />}
              <Button label={t('account.reset.send')} isLoading={isPending} onPress={submitForm} />
            </Card>
          </>
        )}
      </FormLayout>
    </StackScreen>
  );
}
