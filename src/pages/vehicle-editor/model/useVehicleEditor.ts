import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type FieldErrors, useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/entities/preferences';
import { createVehicleId, findCatalogModel, saveVehicle, useVehicle } from '@/entities/vehicle';
import type { PageProps } from '@/shared/navigation';
import { showToast } from '@/shared/ui';

import { useErrorFocus } from './useErrorFocus';
import { createVehicleFormSchema, type VehicleFields } from './vehicleFormSchema';
import {
  applyCatalogModel,
  createFormValues,
  NEW_VEHICLE_VALUES,
  type VehicleFormValues,
} from './vehicleFormValues';

interface VehicleEditor {
  form: UseFormReturn<VehicleFormValues, unknown, VehicleFields>;
  submitForm: () => Promise<void>;
  isChargingExpanded: boolean;
  toggleCharging: () => void;
  hasUnsavedChanges: boolean;
}

export function useVehicleEditor({ navigation, route }: PageProps<'VehicleEditor'>): VehicleEditor {
  const { t } = useTranslation();
  const { units } = usePreferences();
  const vehicle = useVehicle(route.params?.vehicleId);
  const selectedModel = findCatalogModel(route.params?.catalogModelId);
  // One id for the life of the screen: a double tap or a retry must not add a second vehicle.
  const [id] = useState(() => vehicle?.id ?? createVehicleId());
  const [saveStatus, setSaveStatus] = useState<'idle' | 'failed' | 'saved'>('idle');
  const [isChargingExpanded, setIsChargingExpanded] = useState(false);

  const form = useForm({
    defaultValues: vehicle ? createFormValues(vehicle) : NEW_VEHICLE_VALUES,
    resolver: zodResolver(createVehicleFormSchema(units)),
    shouldFocusError: false,
  });
  const { getValues, reset, setFocus } = form;
  const { isDirty } = form.formState;
  const focusFirstError = useErrorFocus(setFocus);

  useEffect(() => {
    if (!selectedModel) return;
    reset(applyCatalogModel(getValues(), selectedModel), { keepDefaultValues: true });
    // Clearing the parameter lets the rider pick the same model again to restore its figures.
    navigation.setParams({ catalogModelId: undefined });
  }, [selectedModel, getValues, reset, navigation]);

  // Runs after the render that clears hasUnsavedChanges, which would block the navigation.
  useEffect(() => {
    if (saveStatus === 'saved') navigation.goBack();
  }, [saveStatus, navigation]);

  async function saveFields(fields: VehicleFields): Promise<void> {
    // Writing an unedited form would overwrite a newer edit from another device.
    const isUnedited = !isDirty && saveStatus === 'idle';
    const isPersisted = isUnedited || (await saveVehicle({ ...fields, id }));
    // The edits are in memory even after a failed write, so nothing is left to discard.
    reset(getValues());
    setSaveStatus(isPersisted ? 'saved' : 'failed');
    if (isPersisted) showToast(t('vehicleEditor.saved'));
  }

  function showErrors(errors: FieldErrors<VehicleFormValues>): void {
    if (errors.chargerPowerKw) setIsChargingExpanded(true);
    focusFirstError(errors);
  }

  return {
    form,
    submitForm: form.handleSubmit(saveFields, showErrors),
    isChargingExpanded,
    toggleCharging: () => setIsChargingExpanded(!isChargingExpanded),
    hasUnsavedChanges: isDirty,
  };
}
