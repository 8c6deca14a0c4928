export function createBuildConfiguration(overrides = {}) {
  return {
    API_URL: 'https://api.invalid',
    FIREBASE_API_KEY: 'firebase-key',
    FIREBASE_PROJECT_ID: 'demo-arrivolt',
    GOOGLE_MAPS_IOS_API_KEY: 'ios-maps-key',
    ...overrides,
  };
}
