import type { RouteStatus } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { getShortfallText, StatusBadge } from '@/entities/route';
import { Text } from '@/shared/ui';

interface BreachNoticeProps {
  arrivalPct: number;
  status: RouteStatus;
}

export function BreachNotice({ arrivalPct, status }: BreachNoticeProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <View accessible className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <StatusBadge status={status} />
      {status === 'unreachable' && (
        <Text variant="footnoteStrong" color="danger">
          {getShortfallText(arrivalPct, t, formatter)}
        </Text>
      )}
    </View>
  );
}
