import type {
  CrashReporter,
  LocationPermission,
  LocationService,
  TextFile,
} from '@/shared/dependencies';

const VERONA = { lat: 45.4384, lng: 10.9916 };

function getQueryParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}

/** `?location=denied` in the address stands in for a rider who refuses the permission. */
async function getPermission(): Promise<LocationPermission> {
  return getQueryParameter('location') === 'denied' ? 'denied' : 'granted';
}

export const fixedLocation: LocationService = {
  getPermission,
  requestPermission: getPermission,
  getPosition: async () => VERONA,
  openSettings: async () => window.alert('A phone opens its settings for Arrivolt here.'),
};

export const consoleCrashReporter: CrashReporter = {
  reportError: (error) => console.error(error),
  addBreadcrumb: (category, message) => console.debug(`${category}: ${message}`),
};

export async function downloadFile({ name, content, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** `?connectivity=throw` in the address crashes the app at launch, to show the crash screen. */
export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  if (getQueryParameter('connectivity') === 'throw') throw new Error('connectivity is "throw"');
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  return () => subscription.abort();
}
