import { useTranslation } from 'react-i18next';

import { endSession } from '@/entities/session';
import { deleteCloudData, unlinkAccount } from '@/features/sync-data';
import { useDependencies } from '@/shared/dependencies';
import { showToast } from '@/shared/ui';

export function useDeleteAccount(userId: string): (values: { password: string }) => Promise<void> {
  const { t } = useTranslation();
  const { auth } = useDependencies();

  return async ({ password }) => {
    await auth.reauthenticate(password);
    // The cloud data goes first: without the user, no token could authorise its deletion.
    await deleteCloudData();
    await endSession(auth.deleteAccount);
    await unlinkAccount(userId);
    showToast(t('account.accountDeletion.done'));
  };
}
