import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getConnectorText } from '@/entities/route';
import { excludeCharger } from '@/entities/trip';
import { usePlanTrip } from '@/features/plan-trip';
import { useIsOffline } from '@/shared/api';
import { IconLabel } from '@/shared/ui';

import { ChargeFooter } from './ChargeFooter';
import { ChargeOptions } from './ChargeOptions';
import { InlineButton } from './InlineButton';
import { WaypointHeader, type WaypointProps } from './WaypointHeader';

export function ChargingStop({ entry, results }: WaypointProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { state, canPlan, startPlanning } = usePlanTrip();
  const { chargerId, connectors = [] } = entry.waypoint;

  function replaceCharger(): void {
    if (chargerId === undefined) return;
    excludeCharger(chargerId);
    startPlanning();
  }

  return (
    <>
      <WaypointHeader entry={entry} results={results}>
        {connectors.length > 0 ? (
          <IconLabel icon="power-plug-outline" label={getConnectorText(connectors, t)} />
        ) : (
          <IconLabel icon="help-circle-outline" label={t('tripDetail.charging.unknownPlug')} />
        )}
      </WaypointHeader>
      <ChargeOptions entry={entry} results={results} />
      <ChargeFooter entry={entry}>
        <InlineButton
          label={t(`tripDetail.charging.${isOffline ? 'useAnotherOffline' : 'useAnother'}`)}
          isDisabled={!canPlan || state.status === 'loading'}
          onPress={replaceCharger}
        />
      </ChargeFooter>
    </>
  );
}
