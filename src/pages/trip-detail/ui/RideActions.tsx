import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { TripResults } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

import { useRouteExport } from '../model/useRouteExport';

/** A narrower screen needs the icons' space for the labels. */
const MIN_WIDTH_FOR_ICONS = 360;

/** The parent lays the two buttons out in a row or a column. */
export function RideActions({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportRoute, isExporting } = useRouteExport(results);
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  return (
    <>
      <Button
        variant="secondary"
        icon={hasIcons ? 'flag-checkered' : undefined}
        label={t('logRide.title')}
        onPress={() => navigation.navigate('LogRide')}
        className="shrink"
      />
      <Button
        icon={hasIcons ? 'export-variant' : undefined}
        label={t('tripDetail.export.action')}
        isLoading={isExporting}
        onPress={exportRoute}
        className="grow"
      />
    </>
  );
}
