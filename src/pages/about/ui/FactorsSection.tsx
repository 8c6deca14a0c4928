import {
  DEFAULT_CHARGE_TARGET_PCT,
  HIGHWAY_SPEED_KMH,
  MAX_BASE_CONSUMPTION_SPEED_KMH,
  MAX_TEMP_FACTOR,
  MAX_WIND_FACTOR,
  MIN_WIND_FACTOR,
  REFERENCE_TEMP_C,
} from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';

import { ArticleSection } from './ArticleSection';
import { TopicRow } from './TopicRow';

export function FactorsSection(): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'about.estimates' });
  const { formatPercent, formatSpeed, formatTemperature } = useFormatter();
  return (
    <ArticleSection title={t('factors')}>
      <TopicRow
        icon="map-marker-distance"
        title={t('distance.title')}
        message={t('distance.message')}
      />
      <TopicRow icon="terrain" title={t('hills.title')} message={t('hills.message')} />
      <TopicRow
        icon="snowflake"
        title={t('cold.title')}
        message={t('cold.message', {
          temperature: formatTemperature(REFERENCE_TEMP_C).text,
          increase: formatPercent((MAX_TEMP_FACTOR - 1) * 100).text,
        })}
      />
      <TopicRow
        icon="weather-windy"
        title={t('wind.title')}
        message={t('wind.message', {
          increase: formatPercent((MAX_WIND_FACTOR - 1) * 100).text,
          decrease: formatPercent((1 - MIN_WIND_FACTOR) * 100).text,
        })}
      />
      <TopicRow
        icon="speedometer"
        title={t('speed.title')}
        message={t('speed.message', {
          baseSpeed: formatSpeed(MAX_BASE_CONSUMPTION_SPEED_KMH).text,
          highwaySpeed: formatSpeed(HIGHWAY_SPEED_KMH).text,
        })}
      />
      <TopicRow
        icon="ev-station"
        tone="success"
        title={t('charging.title')}
        message={t('charging.message', { target: formatPercent(DEFAULT_CHARGE_TARGET_PCT).text })}
      />
    </ArticleSection>
  );
}
