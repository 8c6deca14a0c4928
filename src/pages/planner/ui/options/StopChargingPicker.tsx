import type { Waypoint } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WaypointBadge } from '@/entities/route';
import { setChargeTarget, useDraftField } from '@/entities/trip';
import { ChargeTargetDialog } from '@/features/edit-charge-target';
import { ActionRow, Overlay, SheetPanel, Text } from '@/shared/ui';

import { useStopSubtitle } from '../../model/useStopSubtitle';

function StopOption({ stop, onPress }: { stop: Waypoint; onPress: () => void }): ReactElement {
  const subtitle = useStopSubtitle(stop);
  return (
    <ActionRow
      leading={<WaypointBadge kind="stop" number={stop.order} />}
      title={stop.label}
      subtitle={subtitle}
      trailingIcon="chevron-right"
      onPress={onPress}
    />
  );
}

/** Asks for a stop, then for its charge target. */
export function StopChargingPicker({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const stops = useDraftField('stops');
  const [selectedStop, setSelectedStop] = useState<Waypoint | null>(null);
  return (
    <Overlay onClose={onClose}>
      {selectedStop ? (
        <ChargeTargetDialog
          stopLabel={selectedStop.label}
          targetPct={selectedStop.chargeTargetPct}
          onSubmit={(targetPct) => setChargeTarget(selectedStop.id, targetPct)}
          onClose={onClose}
        />
      ) : (
        <SheetPanel title={t('planner.stopCharging.title')} onClose={onClose}>
          <Text color="textSecondary" className="pb-2">
            {t('planner.stopCharging.hint')}
          </Text>
          {stops.map((stop) => (
            <StopOption key={stop.id} stop={stop} onPress={() => setSelectedStop(stop)} />
          ))}
        </SheetPanel>
      )}
    </Overlay>
  );
}
