import type {ListedLegInput} from 'types/generated/api';

/** 8:41 AM in San Francisco, four hours before UA 523 leaves for New York. */
export const SAMPLE_TIME = '2027-07-15T15:41:00Z';
export const SAMPLE_DATE = '2027-07-15';

/** A leg of the dev server's timetable. */
export function createListedLeg(
  flightNumber: string,
  origin: string,
  destination: string,
  date = SAMPLE_DATE,
): ListedLegInput {
  return {kind: 'listed', flightNumber, origin, destination, date};
}

export const SAMPLE_LEG = createListedLeg('UA 523', 'SFO', 'JFK');
