import { VEHICLE_RANGES } from '@arrivolt/core';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter, usePreferences } from '@/entities/preferences';
import type { TextFieldProps } from '@/shared/ui';

import {
  type FigureName,
  getDisplayRange,
  getDisplayValue,
  getFigureUnit,
  parseNumberInput,
} from './numberInput';
import type { VehicleFormValues } from './vehicleFormValues';

/** Returns the props that show and edit a figure in the rider's units. */
export function useFigureField(name: FigureName): Omit<TextFieldProps, 'label'> {
  const { t } = useTranslation();
  const { formatDecimal } = useFormatter();
  const { units } = usePreferences();
  const { field, fieldState } = useController<VehicleFormValues, FigureName>({ name });
  const { ref, value, onChange, onBlur } = field;
  const unit = getFigureUnit(name, units);

  function getErrorMessage(): string {
    if (Number.isNaN(parseNumberInput(value, unit))) return t('vehicleEditor.errors.notNumber');
    const { min, max } = getDisplayRange(VEHICLE_RANGES[name], unit);
    return t('vehicleEditor.errors.outOfRange', {
      min: formatDecimal(min),
      max: formatDecimal(max),
      unit: unit.symbol,
    });
  }

  return {
    ref,
    value: typeof value === 'string' ? value : formatDecimal(getDisplayValue(name, value, units)),
    unit: unit.symbol,
    error: fieldState.invalid ? getErrorMessage() : undefined,
    onChangeText: onChange,
    onBlur,
  };
}
