import { type ReactElement, useMemo } from 'react';
import { Polyline } from 'react-native-maps';

import type { MapLine } from '@/shared/map';
import { useColors } from '@/shared/theme';

import { convertToLatLng } from './googleCamera';

export function GoogleLine({ line }: { line: MapLine }): ReactElement {
  const colors = useColors();
  const coordinates = useMemo(() => line.coordinates.map(convertToLatLng), [line.coordinates]);
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={colors[line.color]}
      strokeWidth={line.width}
      zIndex={line.zIndex}
      tappable={line.action !== undefined}
      onPress={() => line.action?.onPress()}
    />
  );
}
