import type { TripPlan } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrips } from '@/entities/trip';
import { OfflineBanner, TabScreen } from '@/shared/ui';

import { EmptyTrips } from './EmptyTrips';
import { TripList } from './TripList';
import { TripMenu } from './TripMenu';

export function SavedTripsPage(): ReactElement {
  const { t } = useTranslation();
  const trips = useTrips();
  const [menuTrip, setMenuTrip] = useState<TripPlan | null>(null);
  return (
    <TabScreen title={t('common.tabs.Trips')}>
      <OfflineBanner className="mx-4 mb-3" />
      {trips.length === 0 ? <EmptyTrips /> : <TripList trips={trips} onOpenMenu={setMenuTrip} />}
      {menuTrip && <TripMenu trip={menuTrip} onClose={() => setMenuTrip(null)} />}
    </TabScreen>
  );
}
