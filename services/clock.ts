export interface Clock {
  /** Milliseconds since the epoch. */
  getTime: () => number;
}

export const systemClock: Clock = {getTime: () => Date.now()};
