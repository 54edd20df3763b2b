import {BOS, JFK} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {listRecentAirports} from 'utils/addFlight/recentAirports';

test('lists each airport once, starting where the latest flight ends', () => {
  const laterFlight = createFlight({
    origin: JFK,
    destination: BOS,
    schedDep: '2027-07-20T12:00:00Z',
  });
  const airports = listRecentAirports([createFlight(), laterFlight]);
  expect(airports.map(airport => airport.iata)).toEqual(['BOS', 'JFK', 'SFO']);
});
