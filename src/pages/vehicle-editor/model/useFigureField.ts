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
  const unit = getFigureUnit(name, units).symbol;

  function getErrorMessage(): string {
    if (Number.isNaN(parseNumberInput(name, value, units))) {
      return t('vehicleEditor.errors.notNumber', { unit });
    }
    const { min, max } = getDisplayRange(name, units);
    return t('vehicleEditor.errors.outOfRange', {
      min: formatDecimal(min),
      max: formatDecimal(max),
      unit,
    });
  }

  return {
    ref,
    value: typeof value === 'string' ? value : formatDecimal(getDisplayValue(name, value, units)),
    unit,
    error: fieldState.invalid ? getErrorMessage() : undefined,
    onChangeText: onChange,
    onBlur,
  };
}
