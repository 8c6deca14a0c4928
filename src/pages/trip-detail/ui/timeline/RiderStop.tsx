import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setChargeTarget } from '@/entities/trip';
import { ChargeTargetDialog } from '@/features/edit-charge-target';
import { Overlay } from '@/shared/ui';

import { ChargeFooter } from './ChargeFooter';
import { ChargeOptions } from './ChargeOptions';
import { ChargePreview } from './ChargePreview';
import { InlineButton } from './InlineButton';
import { WaypointHeader, type WaypointProps } from './WaypointHeader';

export function RiderStop({ entry, results }: WaypointProps): ReactElement {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const { id, label, chargeTargetPct } = entry.waypoint;

  function openDialog(): void {
    setIsDialogOpen(true);
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  return (
    <>
      <WaypointHeader entry={entry} results={results}>
        {chargeTargetPct === null && (
          <InlineButton
            label={t('tripDetail.charging.chargeHere')}
            accessibilityLabel={`${t('tripDetail.charging.chargeHere')}: ${label}`}
            onPress={openDialog}
          />
        )}
      </WaypointHeader>
      <ChargeOptions entry={entry} results={results} />
      {chargeTargetPct !== null && (
        <ChargeFooter entry={entry}>
          <InlineButton label={t('tripDetail.charging.changeTarget')} onPress={openDialog} />
        </ChargeFooter>
      )}
      {isDialogOpen && (
        <Overlay onClose={closeDialog}>
          <ChargeTargetDialog
            stopLabel={label}
            targetPct={chargeTargetPct}
            renderPreview={(targetPct) => (
              <ChargePreview entry={entry} results={results} targetPct={targetPct} />
            )}
            onSubmit={(targetPct) => setChargeTarget(id, targetPct)}
            onClose={closeDialog}
          />
        </Overlay>
      )}
    </>
  );
}
