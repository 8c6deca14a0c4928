import type { RouteSummary } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getWindText } from '@/entities/route';
import { IconLabel } from '@/shared/ui';

export function WeatherSummary({ summary }: { summary: RouteSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const windText = getWindText(summary, t, formatter);

  if (summary.tempC === null || windText === null) {
    return <IconLabel icon="weather-cloudy-alert" label={t('route.weatherUnavailable')} />;
  }
  return (
    <View className="shrink flex-row flex-wrap gap-x-2">
      <IconLabel icon="thermometer" label={formatter.formatTemperature(summary.tempC).text} />
      <IconLabel icon="weather-windy" label={windText} />
    </View>
  );
}
