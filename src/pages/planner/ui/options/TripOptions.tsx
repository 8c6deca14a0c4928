import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  setAutoCharge,
  setAvoidMotorways,
  setExcludedChargerIds,
  useDraftField,
} from '@/entities/trip';
import { useActiveVehicle } from '@/entities/vehicle';
import { Chip, Divider, RowContent, SwitchRow } from '@/shared/ui';

import { DepartureRow } from './DepartureRow';
import { DraftSliders } from './DraftSliders';
import { StopChargingRow } from './StopChargingRow';

export function TripOptions(): ReactElement {
  const { t } = useTranslation();
  const avoidMotorways = useDraftField('avoidMotorways');
  const autoCharge = useDraftField('autoCharge');
  const excludedChargerIds = useDraftField('excludedChargerIds');
  const vehicle = useActiveVehicle();
  return (
    <View className="pt-4">
      <DraftSliders />
      <SwitchRow
        icon="highway"
        title={t('planning.avoidMotorways')}
        subtitle={vehicle?.motorwayAllowed ? undefined : t('planner.options.alwaysAvoidsMotorways')}
        isOn={avoidMotorways}
        onChange={setAvoidMotorways}
      />
      <Divider />
      <SwitchRow
        icon="ev-station"
        title={t('planner.options.autoCharge')}
        subtitle={t('planner.options.autoChargeHint')}
        isOn={autoCharge}
        onChange={setAutoCharge}
      />
      {excludedChargerIds.length > 0 && (
        <RowContent
          icon="cancel"
          title={t('planner.options.skippedChargers', { count: excludedChargerIds.length })}
        >
          <Chip
            label={t('planner.options.resetChargers')}
            onPress={() => setExcludedChargerIds([])}
          />
        </RowContent>
      )}
      <Divider />
      <DepartureRow />
      <Divider />
      <StopChargingRow />
    </View>
  );
}
