import type { Vehicle } from '@arrivolt/core';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getSelectedRoute, type TripResults } from '@/entities/trip';
import { VehicleIcon } from '@/entities/vehicle';
import { useHasLargeText } from '@/shared/lib';
import {
  ActionBar,
  Button,
  Card,
  DiscardChangesGuard,
  FormLayout,
  Overlay,
  RowContent,
  SectionTitle,
} from '@/shared/ui';

import { useRideForm } from '../model/useRideForm';
import { CalibrationDialog } from './CalibrationDialog';
import { ChargeField } from './ChargeField';
import { DeclinedRidePanel } from './DeclinedRidePanel';
import { StopPicker } from './StopPicker';

interface RideFormProps {
  vehicle: Vehicle;
  results: TripResults;
}

export function RideForm({ vehicle, results }: RideFormProps): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const fieldClassName = hasLargeText ? undefined : 'flex-1';
  const { form, state, hasUnsavedInput, submitRide, resumeEditing, markSaved } = useRideForm(
    vehicle,
    results
  );

  return (
    <FormProvider {...form}>
      <FormLayout
        footer={
          <ActionBar>
            <Button label={t('logRide.compare')} onPress={submitRide} />
          </ActionBar>
        }
      >
        <View>
          <Card className="px-4 py-2">
            <RowContent
              leading={<VehicleIcon type={vehicle.type} size={48} />}
              title={t('logRide.heading')}
              subtitle={t('logRide.intro', { vehicle: vehicle.name })}
            />
          </Card>
          <StopPicker route={getSelectedRoute(results)} />
          <SectionTitle>{t('logRide.chargeTitle')}</SectionTitle>
          <Card className={clsx('gap-3 p-4', !hasLargeText && 'flex-row')}>
            <ChargeField name="startChargePct" className={fieldClassName} />
            <ChargeField name="actualArrivalPct" className={fieldClassName} />
          </Card>
        </View>
      </FormLayout>
      {state.status === 'declined' && (
        <Overlay onClose={resumeEditing}>
          <DeclinedRidePanel reason={state.reason} onClose={resumeEditing} />
        </Overlay>
      )}
      {state.status === 'calibrated' && (
        <Overlay onClose={resumeEditing}>
          <CalibrationDialog
            vehicle={state.vehicle}
            calibration={state}
            onClose={resumeEditing}
            onSaved={markSaved}
          />
        </Overlay>
      )}
      <DiscardChangesGuard hasChanges={hasUnsavedInput} />
    </FormProvider>
  );
}
