import type { RouteStatus } from '@arrivolt/core';
import { clsx } from 'clsx';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, TONES } from '@/shared/ui';

import { STATUS_STYLES } from '../model/statusStyles';

/** Takes its width from its text in a row, or in a column with `items-start`. */
export const StatusBadge = memo(function StatusBadge({
  status,
}: {
  status: RouteStatus;
}): ReactElement {
  const { t } = useTranslation();
  const { tone, icon } = STATUS_STYLES[status];
  return (
    <View
      className={clsx(
        'min-h-6 max-w-full flex-row items-center gap-1 rounded-full py-0.5 pl-1.5 pr-2.5',
        TONES[tone].containerClass
      )}
    >
      <Icon name={icon} size={16} color={tone} />
      <Text variant="footnoteStrong" color={tone} className="shrink">
        {t(`route.status.${status}`)}
      </Text>
    </View>
  );
});
