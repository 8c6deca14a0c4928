import { createGpx, createGpxFileName } from '@arrivolt/core';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getWaypointLabel } from '@/entities/route';
import { getSelectedRoute, type TripResults, useDraftTrip } from '@/entities/trip';
import { suggestTripName } from '@/features/manage-trip';
import { queryClient } from '@/shared/api';
import { useDependencies } from '@/shared/dependencies';
import { showToast } from '@/shared/ui';

const MUTATION_KEY = ['exportRoute'];

interface RouteExport {
  exportRoute: () => void;
  isExporting: boolean;
}

export function useRouteExport(results: TripResults): RouteExport {
  const { t } = useTranslation();
  const { shareFile, crashReporter } = useDependencies();
  const { trip } = useDraftTrip();

  function shareGpxFile(): Promise<void> {
    const name = trip?.name ?? suggestTripName(results.request.waypoints, t);
    const route = getSelectedRoute(results);
    const waypoints = route.waypoints.map((waypoint) => ({
      ...waypoint,
      label: getWaypointLabel(waypoint, t),
    }));
    return shareFile({
      name: createGpxFileName(name),
      content: createGpx({ name, route: { ...route, waypoints } }),
      mimeType: 'application/gpx+xml',
      uti: 'com.topografix.gpx',
    });
  }

  const { mutate, isPending } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: shareGpxFile,
    onError(error) {
      crashReporter.reportError(error);
      showToast(t('tripDetail.export.failed'), 'error');
    },
  });

  function exportRoute(): void {
    // A long route blocks rendering, so a second tap can arrive before the button is disabled.
    if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) === 0) mutate();
  }

  return { exportRoute, isExporting: isPending };
}
