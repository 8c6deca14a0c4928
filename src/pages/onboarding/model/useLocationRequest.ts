import { useState } from 'react';

import { completeOnboarding } from '@/entities/preferences';
import { useDependencies } from '@/shared/dependencies';

interface LocationRequest {
  isPending: boolean;
  requestLocation: () => void;
}

/** Location is optional, so a refused or failed request also completes onboarding. */
export function useLocationRequest(): LocationRequest {
  const { location, crashReporter } = useDependencies();
  const [isPending, setIsPending] = useState(false);

  async function requestLocation(): Promise<void> {
    setIsPending(true);
    await location.requestPermission().catch(crashReporter.reportError);
    completeOnboarding();
  }

  return { isPending, requestLocation };
}
