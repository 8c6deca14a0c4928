import { getApiEmulatorUrl, LOOPBACK_HOST } from '../../../dev/emulators/addresses';

export const API_URL = getApiEmulatorUrl(LOOPBACK_HOST);

interface PostOptions {
  /** Without it, the request has no Authorization header. */
  idToken?: string;
  apiUrl?: string;
}

export function postText(path: string, text: string, { idToken, apiUrl = API_URL }: PostOptions) {
  return fetch(apiUrl + path, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(idToken && { Authorization: `Bearer ${idToken}` }),
    },
    body: text,
  });
}

export async function postJson(path: string, body: unknown, options: PostOptions = {}) {
  const response = await postText(path, JSON.stringify(body), options);
  return { status: response.status, body: await response.json() };
}
