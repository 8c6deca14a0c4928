import type { ReactElement } from 'react';

import { setReservePct, setStartChargePct, useDraft } from '@/entities/trip';
import { BatterySliders } from '@/features/plan-trip';

/** Separate from `TripOptions`, so that a slider step does not render the other options. */
export function DraftSliders(): ReactElement {
  const { startChargePct, reservePct } = useDraft();
  return (
    <BatterySliders
      startChargePct={startChargePct}
      reservePct={reservePct}
      onStartChargeChange={setStartChargePct}
      onReserveChange={setReservePct}
    />
  );
}
