import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/entities/session';
import { useAppNavigation } from '@/shared/navigation';
import { ActionRow, Card, IconTile } from '@/shared/ui';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const account = useAccount();
  return (
    <Card className="px-4 py-2">
      <ActionRow
        leading={
          <IconTile icon={account ? 'account-check' : 'account-outline'} shape="circle" size={48} />
        }
        title={t('account.title')}
        subtitle={account?.email ?? t('settings.accountHint')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Account')}
      />
    </Card>
  );
}
