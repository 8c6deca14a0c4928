import { RESERVE_RANGE_PCT } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { updatePreferences, usePreferences } from '@/entities/preferences';
import { Card, Divider, PercentSlider, SwitchRow } from '@/shared/ui';

export function TripDefaultsCard(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <Card className="px-4 pt-4">
      <PercentSlider
        label={t('settings.defaultReserve')}
        valuePct={preferences.defaultReservePct}
        rangePct={RESERVE_RANGE_PCT}
        color="warningGraphic"
        onChange={(defaultReservePct) => updatePreferences({ defaultReservePct })}
      />
      <Divider />
      <SwitchRow
        icon="highway"
        title={t('planning.avoidMotorways')}
        isOn={preferences.defaultAvoidMotorways}
        onChange={(defaultAvoidMotorways) => updatePreferences({ defaultAvoidMotorways })}
      />
    </Card>
  );
}
