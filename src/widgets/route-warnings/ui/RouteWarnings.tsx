import type { ReactElement } from 'react';

import type { TripResults } from '@/entities/trip';

import { BreachWarnings } from './BreachWarnings';
import { ClimbWarning } from './ClimbWarning';
import { OutdatedWarning } from './OutdatedWarning';

/** Renders zero or more banners for the selected route. The parent sets the gap between them. */
export function RouteWarnings({ results }: { results: TripResults }): ReactElement {
  return (
    <>
      <OutdatedWarning />
      <ClimbWarning results={results} />
      <BreachWarnings results={results} />
    </>
  );
}
