import type { MapStyleElement } from 'react-native-maps';

import type { Colors } from '@/shared/theme';

const HIDDEN = [{ visibility: 'off' }];

/** Mutes the map, so that the route carries the only strong colours. Later rules take precedence. */
export function createMapStyle(colors: Colors): MapStyleElement[] {
  const geometryColors = {
    all: colors.mapLand,
    administrative: colors.textDisabled,
    'landscape.natural.terrain': colors.mapTerrain,
    'poi.park': colors.mapTerrain,
    water: colors.mapWater,
    road: colors.mapRoad,
    'road.highway.controlled_access': colors.mapMotorway,
  };
  return [
    ...Object.entries(geometryColors).map(([featureType, color]) => ({
      featureType,
      elementType: 'geometry',
      stylers: [{ color }],
    })),
    { elementType: 'labels.text.fill', stylers: [{ color: colors.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'administrative', elementType: 'geometry.fill', stylers: HIDDEN },
    { featureType: 'administrative.land_parcel', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'transit', stylers: HIDDEN },
  ];
}
