import { getTypicalRangeM, type Vehicle } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { saveVehicle } from '@/entities/vehicle';
import { useConfirmedWrite, WriteDialog } from '@/shared/ui';

import type { Calibration } from '../model/rideOutcome';
import { FigureChange } from './FigureChange';

interface CalibrationDialogProps {
  /** A snapshot: the store holds the new figures before they are persisted. */
  vehicle: Vehicle;
  calibration: Calibration;
  onClose: () => void;
  onSaved: () => void;
}

export function CalibrationDialog({
  vehicle,
  calibration,
  onClose,
  onSaved,
}: CalibrationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatConsumption, formatDistance } = useFormatter();
  const proposedVehicle = { ...vehicle, ...calibration.figures };
  const write = useConfirmedWrite({
    writeChange: saveVehicle,
    successMessage: t('logRide.proposal.updated', { vehicle: vehicle.name }),
    onSuccess: onSaved,
  });

  return (
    <WriteDialog
      title={t('logRide.proposal.title', { vehicle: vehicle.name })}
      message={t('logRide.proposal.message', {
        measured: formatConsumption(calibration.measuredConsumptionWhKm, 1).text,
      })}
      confirmLabel={t('logRide.proposal.confirm')}
      write={write}
      onConfirm={() => write.startWrite(proposedVehicle)}
      onCancel={onClose}
    >
      <View className="gap-2 rounded-control bg-primary-container p-3">
        <FigureChange
          variant="headline"
          label={t('vehicle.typicalRange')}
          current={formatDistance(getTypicalRangeM(vehicle), 0)}
          proposed={formatDistance(getTypicalRangeM(proposedVehicle), 0)}
        />
        <FigureChange
          variant="bodyStrong"
          label={t('logRide.proposal.consumption')}
          current={formatConsumption(vehicle.consumptionWhKm, 1)}
          proposed={formatConsumption(proposedVehicle.consumptionWhKm, 1)}
        />
        {vehicle.highwayConsumptionWhKm !== null &&
          proposedVehicle.highwayConsumptionWhKm !== null && (
            <FigureChange
              variant="bodyStrong"
              label={t('logRide.proposal.highwayConsumption')}
              current={formatConsumption(vehicle.highwayConsumptionWhKm, 1)}
              proposed={formatConsumption(proposedVehicle.highwayConsumptionWhKm, 1)}
            />
          )}
      </View>
    </WriteDialog>
  );
}
