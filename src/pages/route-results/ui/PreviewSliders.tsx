import type { ReactElement } from 'react';

import type { TripResults } from '@/entities/trip';
import { BatterySliders } from '@/features/plan-trip';

import {
  setPreviewReservePct,
  setPreviewStartChargePct,
  usePreviewChanges,
} from '../model/previewStore';

export function PreviewSliders({ results }: { results: TripResults }): ReactElement {
  const changes = usePreviewChanges();
  return (
    <BatterySliders
      startChargePct={changes.startChargePct ?? results.request.startChargePct}
      reservePct={changes.reservePct ?? results.request.reservePct}
      onStartChargeChange={setPreviewStartChargePct}
      onReserveChange={setPreviewReservePct}
    />
  );
}
