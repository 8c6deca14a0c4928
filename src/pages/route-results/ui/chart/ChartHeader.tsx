import { type RouteOption, summarizeRoute } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

import { useIsScrubbing } from '../../model/cursorStore';
import { WeatherSummary } from '../WeatherSummary';

/** Invisible during a scrub gesture, when the cursor's readout lies over it. */
export function ChartHeader({ route }: { route: RouteOption }): ReactElement {
  const { t } = useTranslation();
  const opacity = useIsScrubbing() ? 0 : 1;
  return (
    <View
      className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1"
      style={{ opacity }}
    >
      <Text role="heading" variant="footnoteStrong">
        {t('results.chart.title')}
      </Text>
      <WeatherSummary summary={summarizeRoute(route)} />
    </View>
  );
}
