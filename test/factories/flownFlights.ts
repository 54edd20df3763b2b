import {JFK} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';

const DAY_MS = 86_400_000;

/** A flight that landed on `date`, by default six weeks before `SAMPLE_TIME`. */
export function createFlownFlight({date = '2027-06-02', ...overrides} = {}) {
  const schedDep = `${date}T15:00:00Z`;
  const schedArr = `${date}T20:25:00Z`;
  const times = {schedDep, schedArr, logbookFrom: schedDep, listedUntil: schedArr};
  return createFlight({id: `flown-${date}`, date, status: 'landed', ...times, ...overrides});
}

/** One flight a day, going back from 2 June 2027. `getOverrides` receives the index. */
export function createFlightHistory(flightCount, getOverrides = () => ({})) {
  return Array.from({length: flightCount}, (_, index) => {
    const date = new Date(Date.parse('2027-06-02') - index * DAY_MS).toISOString().slice(0, 10);
    return createFlownFlight({date, ...getOverrides(index)});
  });
}

export function createAirportAt(code, [lon, lat]) {
  return {...JFK, iata: code, icao: code, city: code, lon, lat};
}
