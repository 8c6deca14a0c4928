import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { StatusBadge } from '@/entities/route';
import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { useVehicle } from '@/entities/vehicle';
import { IconLabel, Text } from '@/shared/ui';

import { getArrivalText } from '../model/arrivalText';
import { getTripNotice } from '../model/tripNotice';

const NOTICE_STYLES = {
  vehicleDeleted: { icon: 'garage-alert-variant', color: 'warning' },
  outdated: { icon: 'update', color: 'warning' },
  notPlanned: { icon: 'map-marker-path', color: 'primary' },
} as const;

interface TripOutcomeProps {
  vehicleId: string;
  /** Undefined while it loads. */
  results: TripResults | null | undefined;
}

export function TripOutcome({ vehicleId, results }: TripOutcomeProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const notice = getTripNotice(results, useVehicle(vehicleId));
  return (
    <View className="mt-0.5 min-h-6 justify-center gap-1">
      {results === undefined && <View className="h-6 w-32 rounded-full bg-surface-variant" />}
      {results && (
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <StatusBadge status={getSelectedRoute(results).status} />
          <Text variant="footnoteStrong">{getArrivalText(results, t, formatter)}</Text>
        </View>
      )}
      {notice && <IconLabel {...NOTICE_STYLES[notice]} label={t(`savedTrips.${notice}`)} />}
    </View>
  );
}
