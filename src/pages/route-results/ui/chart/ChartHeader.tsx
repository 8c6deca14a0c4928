import { type RouteOption, summarizeRoute } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/shared/ui';

import { WeatherSummary } from '../WeatherSummary';

export function ChartHeader({ route }: { route: RouteOption }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text role="heading" variant="footnoteStrong">
        {t('results.chart.title')}
      </Text>
      <WeatherSummary summary={summarizeRoute(route)} />
    </View>
  );
}
