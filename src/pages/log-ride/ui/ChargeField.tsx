import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/ui';

import { CHARGE_RANGE_PCT, type RideInput } from '../model/rideSchema';

type ChargeFieldName = 'startChargePct' | 'actualArrivalPct';

interface ChargeFieldProps {
  name: ChargeFieldName;
  className?: string;
}

/** Edits `name` in the surrounding `FormProvider`. */
export function ChargeField({ name, className }: ChargeFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController<RideInput, ChargeFieldName>({ name, rules: { deps: 'actualArrivalPct' } });
  const { min, max } = CHARGE_RANGE_PCT;
  const errorMessage =
    error?.type === 'custom'
      ? t('logRide.errors.aboveStart')
      : t('logRide.errors.range', { min: String(min), max: String(max) });

  return (
    <TextField
      ref={ref}
      label={t(`logRide.fields.${name}`)}
      unit="%"
      inputMode="decimal"
      enterKeyHint="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      selectTextOnFocus
      value={value}
      error={error && errorMessage}
      onChangeText={onChange}
      className={className}
    />
  );
}
