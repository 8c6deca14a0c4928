import { MAX_VEHICLE_NAME_LENGTH } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/shared/ui';

import type { VehicleFormValues } from '../../model/vehicleFormValues';

export function NameField(): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<VehicleFormValues>();
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref, value, onChange, onBlur } = field;
  const errorMessage =
    fieldState.error?.type === 'too_big'
      ? t('vehicleEditor.errors.nameTooLong', { max: String(MAX_VEHICLE_NAME_LENGTH) })
      : t('vehicleEditor.errors.nameMissing');
  return (
    <TextField
      ref={ref}
      label={t('vehicleEditor.name')}
      placeholder={t('vehicleEditor.namePlaceholder')}
      value={value}
      error={fieldState.invalid ? errorMessage : undefined}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="next"
      submitBehavior="submit"
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => setFocus('capacityKwh')}
    />
  );
}
