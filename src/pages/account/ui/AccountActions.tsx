import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { endSession } from '@/entities/session';
import { useDependencies } from '@/shared/dependencies';
import { ActionRow, Card, Divider, showToast } from '@/shared/ui';

import { DeleteAccountDialog } from './DeleteAccountDialog';
import { DeleteCloudDataDialog } from './DeleteCloudDataDialog';

export function AccountActions({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { auth } = useDependencies();
  const [openDialog, setOpenDialog] = useState<'cloudData' | 'account' | null>(null);
  const { mutate: signOut } = useMutation({
    mutationFn: () => endSession(auth.signOut),
    onSuccess: () => showToast(t('account.signedOut')),
    onError: () => showToast(t('account.errors.unknown'), 'error'),
  });

  return (
    <Card className="px-4">
      <ActionRow
        icon="logout"
        title={t('account.signOut')}
        subtitle={t('account.signOutHint')}
        onPress={signOut}
      />
      <Divider />
      <ActionRow
        icon="trash-can-outline"
        color="danger"
        title={t('account.cloudDeletion.action')}
        onPress={() => setOpenDialog('cloudData')}
      />
      <Divider />
      <ActionRow
        icon="account-remove-outline"
        color="danger"
        title={t('account.accountDeletion.action')}
        onPress={() => setOpenDialog('account')}
      />
      {openDialog === 'cloudData' && <DeleteCloudDataDialog onClose={() => setOpenDialog(null)} />}
      {openDialog === 'account' && (
        <DeleteAccountDialog userId={userId} onClose={() => setOpenDialog(null)} />
      )}
    </Card>
  );
}
