import { useEffect, useState } from 'react';
import type { FieldErrors, UseFormSetFocus } from 'react-hook-form';

import type { VehicleFormValues } from './vehicleFormValues';

type FormErrors = FieldErrors<VehicleFormValues>;

/** The order on screen. react-hook-form would use the order in which the fields were mounted. */
const FIELD_ORDER = [
  'name',
  'capacityKwh',
  'consumptionWhKm',
  'topSpeedKmh',
  'massKg',
  'highwayConsumptionWhKm',
  'chargerPowerKw',
] as const;

/** The returned function focuses after the next render, which can mount the invalid field. */
export function useErrorFocus(
  setFocus: UseFormSetFocus<VehicleFormValues>
): (errors: FormErrors) => void {
  const [request, setRequest] = useState<{ fieldName?: keyof VehicleFormValues }>({});

  useEffect(() => {
    if (request.fieldName) setFocus(request.fieldName);
  }, [request, setFocus]);

  return (errors) => setRequest({ fieldName: FIELD_ORDER.find((name) => errors[name]) });
}
