import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '../../navigation';
import { DialogOverlay } from './DialogOverlay';

/** Asks before a screen closes by its own button, the back gesture or Android's back button. */
export function DiscardChangesGuard({ hasChanges }: { hasChanges: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setPendingAction(data.action);
  });

  function closeDialog(): void {
    setPendingAction(null);
  }

  if (!pendingAction) return null;
  return (
    <DialogOverlay
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={() => {
        closeDialog();
        navigation.dispatch(pendingAction);
      }}
      onCancel={closeDialog}
    />
  );
}
