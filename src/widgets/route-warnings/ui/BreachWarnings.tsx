import { findFirstBreach } from '@arrivolt/core';
import type { ReactElement } from 'react';

import { STATUS_STYLES } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';

import { isChargingFailure } from '../model/chargingFailure';
import { BreachBanner } from './BreachBanner';
import { BreachFixes } from './BreachFixes';
import { ChargingFailureNote } from './ChargingFailureNote';

/** The first stop out of range has priority. An earlier one below the reserve follows it. */
export function BreachWarnings({ results }: { results: TripResults }): ReactElement | null {
  const route = getSelectedRoute(results);
  const { reservePct } = results.request;
  const reserveBreach = findFirstBreach(route, reservePct);
  if (!reserveBreach) return null;
  const primaryBreach = findFirstBreach(route, 0) ?? reserveBreach;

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
