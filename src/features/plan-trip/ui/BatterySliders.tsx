import { RESERVE_RANGE_PCT, START_CHARGE_RANGE_PCT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PercentSlider } from '@/shared/ui';

interface BatterySlidersProps {
  startChargePct: number;
  reservePct: number;
  onStartChargeChange: (startChargePct: number) => void;
  onReserveChange: (reservePct: number) => void;
}

export function BatterySliders({
  startChargePct,
  reservePct,
  onStartChargeChange,
  onReserveChange,
}: BatterySlidersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PercentSlider
        label={t('planning.startCharge')}
        valuePct={startChargePct}
        rangePct={START_CHARGE_RANGE_PCT}
        color="successGraphic"
        onChange={onStartChargeChange}
      />
      <PercentSlider
        label={t('planning.reserve')}
        valuePct={reservePct}
        rangePct={RESERVE_RANGE_PCT}
        color="warningGraphic"
        onChange={onReserveChange}
      />
    </>
  );
}
