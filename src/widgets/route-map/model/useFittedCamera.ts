import { useMemo, useState } from 'react';

import { type Bounds, fitCamera, type MapCamera, type Size } from '@/shared/map';

interface FittedCamera {
  camera: MapCamera | null;
  /** True after `releaseCamera`, until `restoreCamera` or a change of the fit. */
  isReleased: boolean;
  releaseCamera: () => void;
  restoreCamera: () => void;
}

export function useFittedCamera(bounds: Bounds | null, { width, height }: Size): FittedCamera {
  const camera = useMemo(
    () => bounds && fitCamera(bounds, { width, height }),
    [bounds, width, height]
  );
  const [releasedCamera, setReleasedCamera] = useState<MapCamera | null>(null);
  const isReleased = camera !== null && camera === releasedCamera;
  return {
    camera: isReleased ? null : camera,
    isReleased,
    releaseCamera: () => setReleasedCamera(camera),
    restoreCamera: () => setReleasedCamera(null),
  };
}
