import type { LocationPermission, LocationService, TextFile } from '@/shared/dependencies';

const VERONA = { lat: 45.4384, lng: 10.9916 };

/** `?location=denied` in the address stands in for a rider who refuses the permission. */
async function getPermission(): Promise<LocationPermission> {
  const isDenied = new URLSearchParams(window.location.search).get('location') === 'denied';
  return isDenied ? 'denied' : 'granted';
}

export const fixedLocation: LocationService = {
  getPermission,
  requestPermission: getPermission,
  getPosition: async () => VERONA,
  openSettings: async () => window.alert('A phone opens its settings for Arrivolt here.'),
};

export async function downloadFile({ name, content, mimeType }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void {
  const subscription = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: subscription.signal });
  window.addEventListener('offline', () => listener(false), { signal: subscription.signal });
  return () => subscription.abort();
}
