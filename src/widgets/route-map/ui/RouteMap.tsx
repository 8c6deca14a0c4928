import type { BatterySettings, RouteOption, Waypoint } from '@arrivolt/core';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '@/shared/dependencies';
import { fitCamera, type ToolbarWidths, useMapSize } from '@/shared/map';
import { IconButton } from '@/shared/ui';

import { createAlternativeLine } from '../model/routeLines';
import { useFittedCamera } from '../model/useFittedCamera';
import { useRouteGeometry } from '../model/useRouteGeometry';
import { useSelectedRouteLayer } from '../model/useSelectedRouteLayer';
import { createWaypointMarkers } from '../model/waypointMarkers';

interface RouteMapProps {
  waypoints: readonly Waypoint[];
  routes?: readonly RouteOption[];
  selectedRouteIndex?: number;
  batterySettings?: BatterySettings;
  /** Without it, the other alternatives are not drawn. */
  onSelectRoute?: (routeIndex: number) => void;
  /** The distance along the selected route that the rider points at on the chart. */
  cursorDistanceM?: number | null;
  /** The height of the status bar and the controls under it. */
  topInset: number;
  /** With it, a pin can rise between those controls. */
  toolbarWidths?: ToolbarWidths;
  /** The height of the sheet. */
  bottomInset: number;
}

/** Fills its parent, and fits the trip between `topInset` and `bottomInset`. */
export function RouteMap({
  waypoints,
  routes = [],
  selectedRouteIndex = 0,
  batterySettings,
  onSelectRoute,
  cursorDistanceM = null,
  topInset,
  toolbarWidths,
  bottomInset,
}: RouteMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const [{ width, height }, handleLayout] = useMapSize();

  const selectedRoute = routes[selectedRouteIndex];
  const visibleRoutes = routes.filter((route) => onSelectRoute || route === selectedRoute);
  const { paths, bounds } = useRouteGeometry(visibleRoutes, waypoints);
  const selectedLayer = useSelectedRouteLayer(selectedRoute, batterySettings, cursorDistanceM);
  const waypointMarkers = useMemo(() => createWaypointMarkers(waypoints, t), [waypoints, t]);
  const area = { width, height: height - topInset - bottomInset, toolbarWidths };
  const fit = useFittedCamera(bounds && fitCamera(bounds, waypointMarkers, area));

  const alternativeLines = paths.flatMap((coordinates, routeIndex) => {
    if (!onSelectRoute || routeIndex === selectedRouteIndex) return [];
    const accessibilityLabel = t('map.showRoute', { number: routeIndex + 1 });
    const action = { accessibilityLabel, onPress: () => onSelectRoute(routeIndex) };
    return { ...createAlternativeLine(routeIndex, coordinates), action };
  });

  return (
    <View className="absolute inset-0 bg-map-land" onLayout={handleLayout}>
      <MapView
        camera={fit.camera}
        markers={[...waypointMarkers, ...selectedLayer.markers]}
        lines={[...alternativeLines, ...selectedLayer.lines]}
        topInset={topInset}
        bottomInset={bottomInset}
        onGestureEnd={fit.releaseCamera}
      />
      {fit.isReleased && (
        <View className="absolute right-4 pt-2" style={{ top: topInset }}>
          <IconButton
            icon="fit-to-screen-outline"
            variant="floating"
            accessibilityLabel={t('map.showTrip')}
            onPress={fit.restoreCamera}
          />
        </View>
      )}
    </View>
  );
}
