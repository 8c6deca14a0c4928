import type { TripPlan } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteTrip } from '@/entities/trip';
import { useConfirmedWrite, WriteDialog } from '@/shared/ui';

interface DeleteTripDialogProps {
  /** A snapshot: the trip leaves the store before the deletion is persisted. */
  trip: TripPlan;
  onClose: () => void;
  /** Called in place of `onClose` once the deletion is persisted. */
  onDeleted: () => void;
}

export function DeleteTripDialog({
  trip,
  onClose,
  onDeleted,
}: DeleteTripDialogProps): ReactElement {
  const { t } = useTranslation();
  const write = useConfirmedWrite({
    writeChange: deleteTrip,
    successMessage: t('tripActions.delete.deleted'),
    onSuccess: onDeleted,
  });
  return (
    <WriteDialog
      title={t('tripActions.delete.title', { name: trip.name })}
      message={t('tripActions.delete.message')}
      confirmLabel={t('common.delete')}
      isDestructive
      write={write}
      onConfirm={() => write.startWrite(trip.id)}
      onCancel={onClose}
    />
  );
}
