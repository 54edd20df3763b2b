export function createCompletedSession(overrides = {}) {
  return {
    id: '1',
    pattern: 'box',
    minutes: 3,
    completedAt: '2027-07-15T14:05:00.000Z',
    ...overrides,
  };
}
