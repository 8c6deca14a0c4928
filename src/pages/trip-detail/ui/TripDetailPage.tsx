import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftTrip, useResults } from '@/entities/trip';
import { StackScreen } from '@/shared/ui';

import { SavedTripActions } from './SavedTripActions';
import { TripDetailContent } from './TripDetailContent';

export function TripDetailPage(): ReactElement {
  const { t } = useTranslation();
  const { trip } = useDraftTrip();
  const results = useResults();
  return (
    <StackScreen title={trip?.name ?? t('tripDetail.title')} actions={<SavedTripActions />}>
      {results && <TripDetailContent results={results} />}
    </StackScreen>
  );
}
