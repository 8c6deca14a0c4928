import type { UnitSystem } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePreferences } from '@/entities/preferences';
import { getFormatter } from '@/shared/format';
import { useHasLargeText } from '@/shared/lib';
import { IconLabel } from '@/shared/ui';

export function UnitSamples({ units }: { units: UnitSystem }): ReactElement {
  const { language } = usePreferences();
  const formatter = getFormatter({ locale: language, units });
  const samples = [
    { icon: 'speedometer', quantity: formatter.formatSpeed(45) },
    { icon: 'map-marker-distance', quantity: formatter.formatDistance(72_000, 0) },
    { icon: 'trending-up', quantity: formatter.formatElevation(250) },
    { icon: 'thermometer', quantity: formatter.formatTemperature(20) },
  ] as const;
  // With large text, four samples would push the second choice out of view.
  const visibleSamples = useHasLargeText() ? samples.slice(0, 1) : samples;
  return (
    <View className="gap-2">
      {visibleSamples.map(({ icon, quantity }) => (
        <IconLabel key={icon} icon={icon} label={quantity.text} />
      ))}
    </View>
  );
}
