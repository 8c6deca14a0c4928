import type { Vehicle } from '@arrivolt/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionRow, Dialog, Overlay, SheetPanel } from '@/shared/ui';

import { useDeletionMessage } from '../model/useDeletionMessage';
import { useVehicleActions } from '../model/useVehicleActions';

interface VehicleMenuProps {
  vehicle: Vehicle;
  onClose: () => void;
}

export function VehicleMenu({ vehicle, onClose }: VehicleMenuProps): ReactElement {
  const { t } = useTranslation();
  const { isActive, setActive, openEditor, removeVehicle } = useVehicleActions(vehicle);
  const deletionMessage = useDeletionMessage(vehicle.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Overlay onClose={onClose}>
      {isConfirmingDeletion ? (
        <Dialog
          title={t('garage.deletion.title', { name: vehicle.name })}
          message={deletionMessage}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => runAction(removeVehicle)}
          onCancel={onClose}
        />
      ) : (
        <SheetPanel title={vehicle.name} onClose={onClose}>
          {!isActive && (
            <ActionRow
              icon="star-outline"
              title={t('garage.menu.activate')}
              onPress={() => runAction(setActive)}
            />
          )}
          <ActionRow
            icon="pencil-outline"
            title={t('garage.menu.edit')}
            onPress={() => runAction(openEditor)}
          />
          <ActionRow
            icon="trash-can-outline"
            color="danger"
            title={t('common.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </SheetPanel>
      )}
    </Overlay>
  );
}
