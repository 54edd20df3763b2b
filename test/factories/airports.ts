function createAirport(iata, icao, city, countryCode, lat, lon, timeZone) {
  return {
    iata,
    icao,
    city,
    countryCode,
    lat,
    lon,
    timeZone,
    name: `${city} Airport`,
    elevationFt: 20,
  };
}

export const SFO = createAirport(
  'SFO',
  'KSFO',
  'San Francisco',
  'US',
  37.62,
  -122.37,
  'America/Los_Angeles',
);
export const JFK = createAirport(
  'JFK',
  'KJFK',
  'New York',
  'US',
  40.64,
  -73.78,
  'America/New_York',
);
export const BOS = createAirport('BOS', 'KBOS', 'Boston', 'US', 42.36, -71.01, 'America/New_York');
export const LAX = createAirport(
  'LAX',
  'KLAX',
  'Los Angeles',
  'US',
  33.94,
  -118.41,
  'America/Los_Angeles',
);
export const LHR = createAirport('LHR', 'EGLL', 'London', 'GB', 51.47, -0.46, 'Europe/London');
export const HND = createAirport('HND', 'RJTT', 'Tokyo', 'JP', 35.55, 139.78, 'Asia/Tokyo');
export const HKG = createAirport('HKG', 'VHHH', 'Hong Kong', 'HK', 22.31, 113.91, 'Asia/Hong_Kong');
export const SYD = createAirport('SYD', 'YSSY', 'Sydney', 'AU', -33.95, 151.18, 'Australia/Sydney');
