import type { RouteOption } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getWaypointLabel, WaypointBadge } from '@/entities/route';
import { getTripOutline } from '@/features/manage-trip';
import { Card, DividedRows, OptionRow, SectionTitle, Text } from '@/shared/ui';

import { getLoggableStops } from '../model/loggableStops';
import type { RideInput } from '../model/rideSchema';

/** Edits `legIndex` in the surrounding `FormProvider`. */
export function StopPicker({ route }: { route: RouteOption }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPercent } = useFormatter();
  const { field } = useController<RideInput, 'legIndex'>({ name: 'legIndex' });
  const { origin } = getTripOutline(route.waypoints);
  const stops = getLoggableStops(route);

  return (
    <View>
      <SectionTitle>{t('logRide.stopTitle', { origin })}</SectionTitle>
      <Card role="radiogroup" className="px-4">
        <DividedRows>
          {stops.map(({ waypoint, distanceM, arrivalPct }, legIndex) => (
            <OptionRow
              key={waypoint.id}
              leading={<WaypointBadge kind={waypoint.kind} number={legIndex + 1} />}
              title={getWaypointLabel(waypoint, t)}
              subtitle={t('logRide.stopEstimate', {
                distance: formatDistance(distanceM).text,
                arrival: formatPercent(Math.max(0, arrivalPct), 1).text,
              })}
              isSelected={legIndex === field.value}
              onPress={() => field.onChange(legIndex)}
            />
          ))}
        </DividedRows>
      </Card>
      {stops.length < route.legs.length && (
        <Text variant="overline" color="textSecondary" className="px-1 pt-2">
          {t('logRide.laterStops')}
        </Text>
      )}
    </View>
  );
}
