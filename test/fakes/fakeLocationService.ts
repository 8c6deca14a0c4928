const VERONA = { lat: 45.4384, lng: 10.9916 };

/** `promptResult` is the rider's answer when an undetermined permission is requested. */
export function createFakeLocationService({
  permission = 'granted',
  promptResult = 'granted',
  position = VERONA,
} = {}) {
  let currentPermission = permission;
  return {
    getPermission: async () => currentPermission,
    requestPermission: jest.fn(async () => {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    }),
    getPosition: jest.fn(async () => position),
    openSettings: jest.fn().mockResolvedValue(undefined),
  };
}
