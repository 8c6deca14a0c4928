import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOffline } from '../../api';
import { Icon } from '../content/Icon';
import { Text } from '../content/Text';

/** Renders nothing while online. */
export function OfflineBanner({ className }: { className?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className={clsx('flex-row items-center gap-2 rounded-control bg-text px-3 py-2.5', className)}
    >
      <Icon name="cloud-off-outline" size={18} color="surface" />
      <Text variant="footnoteStrong" color="surface" className="flex-1">
        {t('common.offline')}
      </Text>
    </View>
  );
}
