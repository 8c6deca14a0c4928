import { findFirstBreach } from '@arrivolt/core';
import type { ReactElement } from 'react';

import { STATUS_STYLES } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';

import { isChargingFailure } from '../model/chargingFailure';
import { findPrimaryBreach } from '../model/primaryBreach';
import { BreachBanner } from './BreachBanner';
import { BreachFixes } from './BreachFixes';
import { ChargingFailureNote } from './ChargingFailureNote';

/** A stop below the reserve before the first one out of range gets a second banner. */
export function BreachWarnings({ results }: { results: TripResults }): ReactElement | null {
  const route = getSelectedRoute(results);
  const { reservePct } = results.request;
  const reserveBreach = findFirstBreach(route, reservePct);
  const primaryBreach = findPrimaryBreach(route, reservePct);
  if (!reserveBreach || !primaryBreach) return null;

  return (
    <>
      <BreachBanner breach={primaryBreach} reservePct={reservePct}>
        {isChargingFailure(route.chargingStatus) && (
          <ChargingFailureNote
            failure={route.chargingStatus}
            nearbyConnectors={route.nearbyConnectors}
            color={STATUS_STYLES[route.status].tone}
          />
        )}
        <BreachFixes results={results} />
      </BreachBanner>
      {reserveBreach.legIndex < primaryBreach.legIndex && (
        <BreachBanner breach={reserveBreach} reservePct={reservePct} />
      )}
    </>
  );
}
