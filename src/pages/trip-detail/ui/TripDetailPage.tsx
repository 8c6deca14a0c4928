import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftTrip, useResults } from '@/entities/trip';
import type { PageProps } from '@/shared/navigation';
import { StackScreen } from '@/shared/ui';

import { SavedTripActions } from './SavedTripActions';
import { TripDetailContent } from './TripDetailContent';

export function TripDetailPage({ navigation }: PageProps<'TripDetail'>): ReactElement {
  const { t } = useTranslation();
  const { trip } = useDraftTrip();
  const results = useResults();

  // A synced edit of the trip can clear the results while this screen is open.
  useEffect(() => {
    if (results === null) navigation.popToTop();
  }, [results, navigation]);

  return (
    <StackScreen title={trip?.name ?? t('tripDetail.title')} actions={<SavedTripActions />}>
      {results && <TripDetailContent results={results} />}
    </StackScreen>
  );
}
