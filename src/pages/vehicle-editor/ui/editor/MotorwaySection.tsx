import { HIGHWAY_SPEED_KMH, MIN_MOTORWAY_SPEED_KMH } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { SwitchRow } from '@/shared/ui';

import { hasHighwayConsumption } from '../../model/speedRules';
import { useFigure } from '../../model/useFigure';
import { useMotorwaySwitch } from '../../model/useMotorwaySwitch';
import { FigureField } from './FigureField';

export function MotorwaySection(): ReactElement {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const motorwaySwitch = useMotorwaySwitch();
  const topSpeedKmh = useFigure('topSpeedKmh');
  const subtitle = motorwaySwitch.isDisabled
    ? t('vehicleEditor.motorways.tooSlow', { speed: formatSpeed(MIN_MOTORWAY_SPEED_KMH).text })
    : t('vehicleEditor.motorways.hint');
  return (
    <>
      <SwitchRow
        icon="highway"
        title={t('vehicleEditor.motorways.title')}
        subtitle={subtitle}
        {...motorwaySwitch}
      />
      {hasHighwayConsumption(topSpeedKmh) && (
        <View className="pb-4 pt-1">
          <FigureField
            name="highwayConsumptionWhKm"
            label={t('vehicleEditor.highwayConsumption', {
              speed: formatSpeed(HIGHWAY_SPEED_KMH).text,
            })}
            hint={t('vehicleEditor.highwayConsumptionHint')}
          />
        </View>
      )}
    </>
  );
}
