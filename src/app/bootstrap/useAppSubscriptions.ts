import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { setAccount } from '@/entities/session';
import { useDependencies } from '@/shared/dependencies';
import { i18n } from '@/shared/i18n';
import { subscribeToStorageErrors } from '@/shared/storage';
import { showToast } from '@/shared/ui';

export function useAppSubscriptions(): void {
  const { auth, crashReporter, subscribeToConnectivity } = useDependencies();

  useEffect(() => auth.subscribeToAccount((account) => void setAccount(account)), [auth]);

  useEffect(
    () => onlineManager.setEventListener(subscribeToConnectivity),
    [subscribeToConnectivity]
  );

  useEffect(
    () =>
      subscribeToStorageErrors((error) => {
        crashReporter.reportError(error);
        const messageKey = error.kind === 'writeFailed' ? 'writeFailed' : 'readFailed';
        showToast(i18n.t(`common.storage.${messageKey}`), 'error');
      }),
    [crashReporter]
  );
}
