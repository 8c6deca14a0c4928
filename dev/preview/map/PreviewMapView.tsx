import { getDistanceM } from '@arrivolt/core';
import { sortBy } from 'es-toolkit/array/sortBy';
import { type ReactElement, useMemo, useRef } from 'react';
import { View } from 'react-native';

import {
  convertScaleToZoom,
  type MapViewProps,
  omitCoveredMarkers,
  projectCoordinate,
  unprojectPoint,
  useMapSize,
  useStaticMarkers,
  type Viewport,
} from '@/shared/map';
import { useColors } from '@/shared/theme';

import { demoRegion } from '../../demo-region';
import { BaseMap } from './BaseMap';
import { CaptionLayer } from './CaptionLayer';
import { Grid } from './Grid';
import { PreviewLine } from './PreviewLine';
import { PreviewMarker } from './PreviewMarker';
import { usePanZoom } from './usePanZoom';

const DEMO_REGION_MARGIN_M = 40_000;

/** Stands in for the Google map with a drawing of the demo region. */
export function PreviewMapView({
  camera,
  markers,
  lines,
  topInset,
  bottomInset,
  onGestureEnd,
}: MapViewProps): ReactElement {
  const colors = useColors();
  const svgRef = useRef<SVGSVGElement>(null);
  const [{ width, height }, handleLayout] = useMapSize();
  const centerPoint = { x: width / 2, y: (topInset + height - bottomInset) / 2 };
  const transform = usePanZoom(svgRef, { camera, centerPoint, onGestureEnd });

  const viewport = useMemo(
    (): Viewport => ({
      width,
      getScreenPoint: (coordinate) => {
        const { x, y } = projectCoordinate(coordinate);
        return { x: transform.applyX(x), y: transform.applyY(y) };
      },
    }),
    [transform, width]
  );
  const visibleMarkers = omitCoveredMarkers(markers, viewport);
  const staticMarkers = useStaticMarkers(visibleMarkers);
  const zoom = convertScaleToZoom(transform.k);
  // Fewer town names keep a route clear.
  const townZoom = lines.length > 0 ? zoom - 1 : zoom;
  const center = unprojectPoint({
    x: transform.invertX(centerPoint.x),
    y: transform.invertY(centerPoint.y),
  });
  const visibleRadiusM = width / 2 / transform.k;
  const isOutsideRegion = demoRegion.places.every(
    (town) => getDistanceM(town, center) > visibleRadiusM + DEMO_REGION_MARGIN_M
  );

  return (
    <View
      style={{ flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand }}
      onLayout={handleLayout}
    >
      <svg
        ref={svgRef}
        data-testid="map"
        width={width}
        height={height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ position: 'absolute', cursor: 'grab', touchAction: 'none' }}
      >
        {isOutsideRegion && <Grid transform={transform} />}
        <BaseMap viewport={viewport} zoom={zoom} />
        {sortBy(lines, ['zIndex']).map((line) => (
          <PreviewLine key={line.id} line={line} viewport={viewport} />
        ))}
      </svg>
      <View style={{ position: 'absolute', pointerEvents: 'none' }}>
        <CaptionLayer
          markers={staticMarkers}
          viewport={viewport}
          zoom={townZoom}
          topInset={topInset}
        />
        {visibleMarkers.map((marker) => (
          <PreviewMarker key={marker.id} marker={marker} viewport={viewport} />
        ))}
      </View>
    </View>
  );
}
