import { useController, useFormContext } from 'react-hook-form';

import { canUseMotorways, suggestHighwayConsumptionWhKm } from './speedRules';
import { useFigure } from './useFigure';
import type { VehicleFormValues } from './vehicleFormValues';

interface MotorwaySwitch {
  isOn: boolean;
  isDisabled: boolean;
  onChange: (isOn: boolean) => void;
}

export function useMotorwaySwitch(): MotorwaySwitch {
  const { setValue } = useFormContext<VehicleFormValues>();
  const { field } = useController<VehicleFormValues, 'motorwayAllowed'>({
    name: 'motorwayAllowed',
  });
  const hasMotorwaySpeed = canUseMotorways(useFigure('topSpeedKmh'));
  const consumptionWhKm = useFigure('consumptionWhKm');
  const highwayConsumptionWhKm = useFigure('highwayConsumptionWhKm');

  function setMotorwayAllowed(isAllowed: boolean): void {
    field.onChange(isAllowed);
    if (isAllowed && highwayConsumptionWhKm === null && consumptionWhKm !== null) {
      setValue('highwayConsumptionWhKm', suggestHighwayConsumptionWhKm(consumptionWhKm), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  return {
    // The form keeps the choice, because retyping "120" passes through "1" and "12".
    isOn: field.value && hasMotorwaySpeed,
    isDisabled: !hasMotorwaySpeed,
    onChange: setMotorwayAllowed,
  };
}
