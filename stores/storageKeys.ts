/** Stored with every value. Raise it, and migrate the old data, when a stored shape changes. */
export const STORAGE_FORMAT_VERSION = 1;

export const STORAGE_KEYS = {
  session: 'session',
  settings: 'settings',
  breathing: 'breathing',
  takeoffTimes: 'takeoffTimes',
  notifications: 'notifications',
} as const;

/** Prefixes of the keys that hold one flight or one query each. */
export const STORAGE_PREFIXES = {
  guestSummary: 'guestSummary/',
  guestDetail: 'guestDetail/',
  query: 'query/',
  chunk: 'chunk/',
} as const;
