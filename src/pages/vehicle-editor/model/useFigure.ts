import { vehicleSchema } from '@arrivolt/core';
import { useWatch } from 'react-hook-form';

import { usePreferences } from '@/entities/preferences';

import { type FigureName, parseNumberInput } from './numberInput';
import type { VehicleFormValues } from './vehicleFormValues';

/** Returns the metric value of a field while the rider types, or null while it is invalid. */
export function useFigure(name: FigureName): number | null {
  const { units } = usePreferences();
  const input = useWatch<VehicleFormValues, FigureName>({ name });
  const value = parseNumberInput(name, input, units);
  return vehicleSchema.shape[name].safeParse(value).data ?? null;
}
