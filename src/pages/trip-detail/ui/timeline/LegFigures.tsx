import type { Leg } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getWindText } from '@/entities/route';
import { IconLabel, type IconName } from '@/shared/ui';

interface Figure {
  icon: IconName;
  label: string;
}

/** The minimum width aligns the figures of two rows, and still lets a row wrap. */
function FigureRow({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-0.5">
      {figures.map((figure) => (
        <View key={figure.icon} className="min-w-[74px] max-w-full">
          <IconLabel {...figure} />
        </View>
      ))}
    </View>
  );
}

export function LegFigures({ leg }: { leg: Leg }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const distance = formatter.formatDistance(leg.distanceM).text;
  const duration = formatter.formatDuration(leg.durationS);
  const energy = formatter.formatEnergy(leg.energyWh).text;
  const climb = formatter.formatElevation(leg.climbM).text;
  const wind = getWindText(leg, t, formatter);
  const weatherFigures: Figure[] =
    leg.tempC === null || wind === null
      ? [{ icon: 'weather-cloudy-alert', label: t('route.weatherUnavailable') }]
      : [
          { icon: 'thermometer', label: formatter.formatTemperature(leg.tempC).text },
          { icon: 'weather-windy', label: wind },
        ];
  const weather = weatherFigures.map(({ label }) => label).join(', ');

  return (
    <View
      accessible
      aria-label={t('tripDetail.legLabel', { distance, duration, energy, climb, weather })}
      className="gap-0.5 py-2.5 pl-1 min-[360px]:pl-3.5"
    >
      <FigureRow
        figures={[
          { icon: 'map-marker-distance', label: distance },
          { icon: 'clock-outline', label: duration },
          { icon: 'lightning-bolt-outline', label: energy },
        ]}
      />
      <FigureRow figures={[{ icon: 'trending-up', label: climb }, ...weatherFigures]} />
    </View>
  );
}
