export function createPreferences(overrides = {}) {
  return {
    id: 'default',
    language: 'en',
    units: 'metric',
    defaultReservePct: 15,
    defaultAvoidMotorways: false,
    updatedAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}
