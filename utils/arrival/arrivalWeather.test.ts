import {createAirportWeather} from 'test/factories/proDetails';
import {listWeatherFacts, listWeatherHours} from 'utils/arrival/arrivalWeather';

test.each([
  [{windKmh: 0.9}, 'metric', 'Calm wind'],
  [{visibilityKm: 10}, 'metric', '10+ km visibility'],
  [{visibilityKm: 24}, 'imperial', '6+ mi visibility'],
  [{visibilityKm: 9.9}, 'metric', '9 km visibility'],
  [{visibilityKm: 1.2}, 'imperial', 'Under 1 mi visibility'],
  [{condition: 'clear'}, 'metric', 'Dry no rain expected'],
  [{condition: 'thunderstorm'}, 'metric', 'Showers possible'],
  [{condition: 'snow', precipitationMmPerHour: 2}, 'metric', 'Snow expected'],
  [{condition: 'rain', precipitationMmPerHour: 2.5}, 'metric', '2.5 mm rain per hour'],
  [{condition: 'rain', precipitationMmPerHour: 0.1}, 'imperial', '0.01 in rain per hour'],
])('listWeatherFacts words %j in %s units', (overrides, units, expected) => {
  const facts = listWeatherFacts(createAirportWeather(overrides), units);
  expect(facts.map(({value, label}) => `${value} ${label}`)).toContain(expected);
});

test('listWeatherHours labels each hour with the nearest airport hour', () => {
  const hours = listWeatherHours([], '2027-07-16T01:55:00Z', 'America/New_York');
  expect(hours.map(({label}) => label)).toEqual(['8 PM', '9 PM', 'Landing', '11 PM', '12 AM']);
});
