import type { RouteOption } from '@arrivolt/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/entities/preferences';
import { Text } from '@/shared/ui';

import { formatRouteTotals } from '../model/routeTotals';

/** Replaces the tabs when there is no route to choose. */
export function SingleRouteHeader({ route }: { route: RouteOption }): ReactElement {
  const { t } = useTranslation();
  const { duration, distance } = formatRouteTotals(route, useFormatter());
  return (
    <View
      accessible
      className="flex-row flex-wrap items-baseline gap-x-2 border-b border-border pb-2"
    >
      <Text variant="title">{duration}</Text>
      <Text variant="footnote" color="textSecondary" className="grow">
        {distance}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {t('results.noAlternative')}
      </Text>
    </View>
  );
}
