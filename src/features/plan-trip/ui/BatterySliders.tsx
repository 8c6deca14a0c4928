import { RESERVE_RANGE_PCT, START_CHARGE_RANGE_PCT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { setReservePct, setStartChargePct, useDraft } from '@/entities/trip';
import { PercentSlider } from '@/shared/ui';

export function BatterySliders(): ReactElement {
  const { t } = useTranslation();
  const { startChargePct, reservePct } = useDraft();
  return (
    <>
      <PercentSlider
        label={t('planning.startCharge')}
        valuePct={startChargePct}
        rangePct={START_CHARGE_RANGE_PCT}
        color="successGraphic"
        onChange={setStartChargePct}
      />
      <PercentSlider
        label={t('planning.reserve')}
        valuePct={reservePct}
        rangePct={RESERVE_RANGE_PCT}
        color="warningGraphic"
        onChange={setReservePct}
      />
    </>
  );
}
