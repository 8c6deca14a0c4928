import type { TripPlan } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { renameTrip } from '@/entities/trip';

import { TripNameDialog } from './TripNameDialog';

interface RenameTripDialogProps {
  trip: TripPlan;
  onClose: () => void;
}

export function RenameTripDialog({ trip, onClose }: RenameTripDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TripNameDialog
      title={t('tripActions.rename.title')}
      defaultName={trip.name}
      successMessage={t('tripActions.rename.renamed')}
      writeTrip={(name) => renameTrip(trip.id, name)}
      onClose={onClose}
    />
  );
}
