import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { Text } from '@/shared/ui';

import { formatClockTime } from '../../model/clockTime';
import type { TimelineEntry } from '../../model/timeline';

interface ChargeFooterProps {
  entry: TimelineEntry;
  /** An `InlineButton`. */
  children: ReactNode;
}

/** Shows the time at which charging ends. */
export function ChargeFooter({ entry, children }: ChargeFooterProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const time = formatClockTime(entry.departureMs, t, formatter);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5 py-[13px]">
      <Text variant="footnote" color="textSecondary">
        {t(entry.nextLeg ? 'tripDetail.leave' : 'tripDetail.charging.finished', { time })}
      </Text>
      {children}
    </View>
  );
}
