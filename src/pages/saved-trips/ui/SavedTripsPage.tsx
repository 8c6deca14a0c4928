import type { TripPlan } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrips } from '@/entities/trip';
import { DialogOverlay, OfflineBanner, TabScreen } from '@/shared/ui';

import { useTripOpening } from '../model/useTripOpening';
import { EmptyTrips } from './EmptyTrips';
import { TripList } from './TripList';
import { TripMenu } from './TripMenu';

export function SavedTripsPage(): ReactElement {
  const { t } = useTranslation();
  const trips = useTrips();
  const { pendingTrip, requestTrip, openTrip, cancelRequest } = useTripOpening();
  const [menuTrip, setMenuTrip] = useState<TripPlan | null>(null);
  return (
    <TabScreen title={t('common.tabs.Trips')}>
      <OfflineBanner className="mx-4 mb-3" />
      {trips.length === 0 ? (
        <EmptyTrips />
      ) : (
        <TripList trips={trips} onOpen={requestTrip} onOpenMenu={setMenuTrip} />
      )}
      {menuTrip && <TripMenu trip={menuTrip} onClose={() => setMenuTrip(null)} />}
      {pendingTrip && (
        <DialogOverlay
          title={t('savedTrips.replaceDraft.title', { name: pendingTrip.name })}
          message={t('savedTrips.replaceDraft.message')}
          confirmLabel={t('savedTrips.replaceDraft.confirm')}
          onConfirm={() => openTrip(pendingTrip)}
          onCancel={cancelRequest}
        />
      )}
    </TabScreen>
  );
}
