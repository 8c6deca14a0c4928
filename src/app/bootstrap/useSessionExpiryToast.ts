import { useEffect } from 'react';

import { useIsSessionExpired } from '@/entities/session';
import { i18n } from '@/shared/i18n';
import { showToast } from '@/shared/ui';

export function useSessionExpiryToast(): void {
  const isSessionExpired = useIsSessionExpired();

  useEffect(() => {
    if (isSessionExpired) showToast(i18n.t('account.sessionExpiry.message'), 'error');
  }, [isSessionExpired]);
}
