export function createAccount(overrides = {}) {
  return {
    id: 'account-1',
    email: 'ada@example.com',
    createdAt: '2027-01-09T12:00:00Z',
    units: 'metric',
    notificationToggles: {preflight: true, reminder: true, landed: true, alert: true},
    isPro: false,
    proStatus: 'none',
    proExpiresAt: null,
    isProInGrace: false,
    ...overrides,
  };
}

export function createProAccount(overrides = {}) {
  return createAccount({isPro: true, proStatus: 'lifetime', ...overrides});
}
