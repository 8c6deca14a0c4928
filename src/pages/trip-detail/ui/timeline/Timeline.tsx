import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TripResults } from '@/entities/trip';
import { Card } from '@/shared/ui';

import { createTimeline } from '../../model/timeline';
import { ChargingStop } from './ChargingStop';
import { LegFigures } from './LegFigures';
import { RiderStop } from './RiderStop';
import { TimelineTrack } from './TimelineTrack';
import { WaypointHeader } from './WaypointHeader';

const WAYPOINT_COMPONENTS = { origin: WaypointHeader, stop: RiderStop, charge: ChargingStop };

export function Timeline({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const { reservePct } = results.request;
  return (
    <View role="list" aria-label={t('tripDetail.timeline')}>
      {createTimeline(results).map((entry) => {
        const { waypoint, nextLeg } = entry;
        const WaypointContent = WAYPOINT_COMPONENTS[waypoint.kind];
        return (
          <View key={waypoint.id} role="listitem" className="flex-row gap-3">
            <TimelineTrack entry={entry} reservePct={reservePct} />
            <View className="flex-1">
              <Card className="px-3.5">
                <WaypointContent entry={entry} results={results} />
              </Card>
              {nextLeg && <LegFigures leg={nextLeg} />}
            </View>
          </View>
        );
      })}
    </View>
  );
}
