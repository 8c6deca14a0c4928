import { useMemo } from 'react';

import { usePreferences } from '@/entities/preferences';
import type { DraftDefaults } from '@/entities/trip';

export function useDraftDefaults(): DraftDefaults {
  const { defaultReservePct, defaultAvoidMotorways } = usePreferences();
  return useMemo(
    () => ({ reservePct: defaultReservePct, avoidMotorways: defaultAvoidMotorways }),
    [defaultReservePct, defaultAvoidMotorways]
  );
}
