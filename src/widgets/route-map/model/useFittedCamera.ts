import { useMemo, useState } from 'react';

import type { MapCamera } from '@/shared/map';

interface FittedCamera {
  camera: MapCamera | null;
  /** True after `releaseCamera`, until `restoreCamera` or a change of the fit. */
  isReleased: boolean;
  releaseCamera: () => void;
  restoreCamera: () => void;
}

/** Returns the same object while the values of `camera` are equal: a new one moves the map. */
function useStableCamera(camera: MapCamera | null): MapCamera | null {
  const { lat = 0, lng = 0 } = camera?.center ?? {};
  const zoom = camera?.zoom;
  return useMemo(
    () => (zoom === undefined ? null : { center: { lat, lng }, zoom }),
    [lat, lng, zoom]
  );
}

/** Follows `fit` until the rider moves the map. */
export function useFittedCamera(fit: MapCamera | null): FittedCamera {
  const camera = useStableCamera(fit);
  const [releasedCamera, setReleasedCamera] = useState<MapCamera | null>(null);
  const isReleased = camera !== null && camera === releasedCamera;
  return {
    camera: isReleased ? null : camera,
    isReleased,
    releaseCamera: () => setReleasedCamera(camera),
    restoreCamera: () => setReleasedCamera(null),
  };
}
