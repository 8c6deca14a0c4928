import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteCloudData } from '@/features/sync-data';
import { Banner, DialogOverlay, showToast } from '@/shared/ui';

import { getErrorReason } from '../model/accountError';

export function DeleteCloudDataDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    mutationFn: deleteCloudData,
    onSuccess: () => {
      onClose();
      showToast(t('account.cloudDeletion.done'));
    },
  });

  return (
    <DialogOverlay
      isDestructive
      title={t('account.cloudDeletion.title')}
      message={t('account.cloudDeletion.message')}
      confirmLabel={t('common.delete')}
      isLoading={isPending}
      onConfirm={mutate}
      onCancel={onClose}
    >
      {error && <Banner tone="danger" title={t(`account.errors.${getErrorReason(error)}`)} />}
    </DialogOverlay>
  );
}
