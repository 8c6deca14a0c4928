import type { TripPlan } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteTripDialog, RenameTripDialog } from '@/features/manage-trip';
import { ActionRow, Overlay, SheetPanel } from '@/shared/ui';

interface TripMenuProps {
  trip: TripPlan;
  onClose: () => void;
}

export function TripMenu({ trip, onClose }: TripMenuProps): ReactElement {
  const { t } = useTranslation();
  const [panel, setPanel] = useState<'menu' | 'rename' | 'delete'>('menu');
  return (
    <Overlay onClose={onClose}>
      {panel === 'menu' && (
        <SheetPanel title={trip.name} onClose={onClose}>
          <ActionRow
            icon="pencil-outline"
            title={t('tripActions.rename.title')}
            onPress={() => setPanel('rename')}
          />
          <ActionRow
            icon="trash-can-outline"
            color="danger"
            title={t('tripActions.delete.action')}
            onPress={() => setPanel('delete')}
          />
        </SheetPanel>
      )}
      {panel === 'rename' && <RenameTripDialog trip={trip} onClose={onClose} />}
      {panel === 'delete' && <DeleteTripDialog trip={trip} onClose={onClose} onDeleted={onClose} />}
    </Overlay>
  );
}
