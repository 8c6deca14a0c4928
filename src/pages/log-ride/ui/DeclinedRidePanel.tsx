import { MIN_CALIBRATION_USAGE_PCT, VEHICLE_RANGES } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/entities/preferences';
import { Banner, Button, SheetPanel } from '@/shared/ui';

import type { DeclineReason } from '../model/rideOutcome';

interface DeclinedRidePanelProps {
  reason: DeclineReason;
  onClose: () => void;
}

export function DeclinedRidePanel({ reason, onClose }: DeclinedRidePanelProps): ReactElement {
  const { t } = useTranslation();
  const { formatConsumption, formatPercent } = useFormatter();
  const { min, max } = VEHICLE_RANGES.consumptionWhKm;
  return (
    <SheetPanel title={t('logRide.unchanged')} onClose={onClose}>
      <Banner
        tone={reason === 'alreadyAccurate' ? 'success' : 'warning'}
        title={t(`logRide.declined.${reason}.title`)}
        message={t(`logRide.declined.${reason}.message`, {
          minUsage: formatPercent(MIN_CALIBRATION_USAGE_PCT).text,
          min: formatConsumption(min).value,
          max: formatConsumption(max).text,
        })}
      />
      <Button
        variant="secondary"
        label={t('logRide.understood')}
        onPress={onClose}
        className="mt-3"
      />
    </SheetPanel>
  );
}
