import { getTypicalRangeM } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { ActionBar, Button, Statistic } from '@/shared/ui';

import { useFigure } from '../../model/useFigure';

export function SaveBar({ onSave }: { onSave: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const capacityKwh = useFigure('capacityKwh');
  const consumptionWhKm = useFigure('consumptionWhKm');
  const typicalRange =
    capacityKwh === null || consumptionWhKm === null
      ? { value: '–', unit: formatDistance(0).unit, text: '–' }
      : formatDistance(getTypicalRangeM({ capacityKwh, consumptionWhKm }), 0);
  return (
    <ActionBar className="flex-row items-center">
      <View className="min-w-[88px] max-w-[50%] pr-2">
        <Statistic label={t('vehicle.typicalRange')} value={typicalRange} />
      </View>
      <Button label={t('common.save')} onPress={onSave} className="flex-1" />
    </ActionBar>
  );
}
