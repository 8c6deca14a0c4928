import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/entities/session';
import { StackScreen } from '@/shared/ui';

import { AccountOverview } from './AccountOverview';
import { SignInForm } from './SignInForm';

export function AccountPage(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <StackScreen title={t('account.title')}>
      {account ? <AccountOverview account={account} /> : <SignInForm />}
    </StackScreen>
  );
}
