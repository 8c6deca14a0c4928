import { emulators } from '../../firebase.dev.json';

const PROJECT_ID = 'demo-arrivolt';

export const LOOPBACK_HOST = '127.0.0.1';

/** The Auth emulator accepts any API key. */
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-api-key' };

export function getAuthEmulatorUrl(host: string): string {
  return `http://${host}:${emulators.auth.port}`;
}

export function getApiEmulatorUrl(host: string): string {
  return `http://${host}:${emulators.functions.port}/${PROJECT_ID}/us-central1/api`;
}
