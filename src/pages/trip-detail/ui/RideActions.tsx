import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripResults } from '@/entities/trip';
import { useAppNavigation } from '@/shared/navigation';
import { Button } from '@/shared/ui';

import { useRouteExport } from '../model/useRouteExport';

/** The parent lays the two buttons out in a row or a column. */
export function RideActions({ results }: { results: TripResults }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportRoute, isExporting } = useRouteExport(results);
  return (
    <>
      <Button
        variant="secondary"
        icon="flag-checkered"
        label={t('logRide.title')}
        onPress={() => navigation.navigate('LogRide')}
        className="shrink"
      />
      <Button
        icon="export-variant"
        label={t('tripDetail.export.action')}
        isLoading={isExporting}
        onPress={exportRoute}
        className="grow"
      />
    </>
  );
}
