import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftField } from '@/entities/trip';
import { ActionRow } from '@/shared/ui';

import { StopChargingPicker } from './StopChargingPicker';

export function StopChargingRow(): ReactElement {
  const { t } = useTranslation();
  const stops = useDraftField('stops');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ActionRow
        icon="power-plug-outline"
        title={t('planner.stopCharging.title')}
        trailingIcon="chevron-right"
        isDisabled={stops.length === 0}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <StopChargingPicker onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
