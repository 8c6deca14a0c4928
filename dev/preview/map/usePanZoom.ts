import { select } from 'd3-selection';
import { type D3ZoomEvent, zoom as createZoom, zoomIdentity, type ZoomTransform } from 'd3-zoom';
import { type RefObject, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';

import {
  convertZoomToScale,
  type MapCamera,
  type MapViewProps,
  type Point,
  projectCoordinate,
  unprojectPoint,
} from '@/shared/map';

interface PanZoomOptions extends Pick<MapViewProps, 'camera' | 'onGestureEnd'> {
  /** The screen position of the camera's centre. */
  centerPoint: Point;
}

type ZoomEvent = D3ZoomEvent<SVGSVGElement, unknown>;

const DEMO_REGION_CAMERA = { center: { lat: 45.68, lng: 10.85 }, zoom: 9.3 };
const SCALE_EXTENT: [number, number] = [convertZoomToScale(3), convertZoomToScale(17)];

function createTransform({ center, zoom }: MapCamera, centerPoint: Point): ZoomTransform {
  const { x, y } = projectCoordinate(center);
  return zoomIdentity
    .translate(centerPoint.x, centerPoint.y)
    .scale(convertZoomToScale(zoom))
    .translate(-x, -y);
}

/** Returns the transform from Web Mercator metres to the screen: `camera`, then drag, wheel and pinch. */
export function usePanZoom(
  svgRef: RefObject<SVGSVGElement | null>,
  { camera, centerPoint, onGestureEnd }: PanZoomOptions
): ZoomTransform {
  const [transform, setTransform] = useState(() =>
    createTransform(camera ?? DEMO_REGION_CAMERA, centerPoint)
  );
  const [behavior] = useState(() => createZoom<SVGSVGElement, unknown>().scaleExtent(SCALE_EXTENT));
  const isOverviewRef = useRef(true);

  const handleEnd = useEffectEvent((event: ZoomEvent) => {
    isOverviewRef.current = false;
    const [x, y] = event.transform.invert([centerPoint.x, centerPoint.y]);
    onGestureEnd(unprojectPoint({ x, y }));
  });

  const moveCamera = useEffectEvent((target: MapCamera) => {
    if (!svgRef.current) return;
    select(svgRef.current).call(behavior.transform, createTransform(target, centerPoint));
  });

  useLayoutEffect(() => {
    if (!svgRef.current) return;
    let startTransform = zoomIdentity;
    behavior
      .on('start', (event: ZoomEvent) => {
        startTransform = event.transform;
      })
      .on('zoom', (event: ZoomEvent) => setTransform(event.transform))
      .on('end', (event: ZoomEvent) => {
        // A tap and a camera change also end with this event.
        if (event.sourceEvent && event.transform !== startTransform) handleEnd(event);
      });
    select(svgRef.current).call(behavior);
  }, [behavior, svgRef]);

  useLayoutEffect(() => {
    if (camera) isOverviewRef.current = false;
    if (camera || isOverviewRef.current) moveCamera(camera ?? DEMO_REGION_CAMERA);
  }, [camera, centerPoint.x, centerPoint.y]);

  return transform;
}
