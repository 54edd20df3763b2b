import {JFK, SFO} from 'test/factories/airports';

const DISTANCE_KM = 4152;
const AIRBORNE_MINUTES = 305;

export function createSegment(startMin, endMin, intensity, overrides = {}) {
  const isSmooth = intensity === 'smooth';
  return {
    startMin,
    endMin,
    fromKm: Math.round((startMin / AIRBORNE_MINUTES) * DISTANCE_KM),
    toKm: Math.round((endMin / AIRBORNE_MINUTES) * DISTANCE_KM),
    intensity,
    cause: isSmooth ? null : 'mountainWave',
    causeText: isSmooth ? null : 'wind over mountains',
    feelText: isSmooth ? 'Calm air.' : 'Drinks may slosh.',
    locationText: isSmooth ? 'over the United States' : 'over the Rocky Mountains',
    ...overrides,
  };
}

export function createStorm(overrides = {}) {
  return {
    lat: 41.68,
    lon: -91.7,
    minDistanceKm: 18.2,
    atMin: 195,
    alongTrackKm: 2660,
    routeSide: 'right',
    routingNote: 'This one is close; pilots route around storms.',
    startMin: 188,
    endMin: 202,
    nearbyMinutes: 14,
    locationText: 'near Cedar Rapids',
    outline: [
      [-91.9, 41.68],
      [-91.5, 41.68],
      [-91.5, 41.3],
      [-91.9, 41.3],
      [-91.9, 41.68],
    ],
    topAltitudeFt: 41_000,
    motion: {relativeToRoute: 'away', bearingDeg: 150, speedKmh: 30},
    atAirport: null,
    nearbyIntensity: 'smooth',
    ...overrides,
  };
}

export function createForecast(overrides = {}) {
  return {
    modelRunAt: '2027-07-15T06:00:00Z',
    builtAt: '2027-07-15T15:20:00Z',
    isSampleData: false,
    origin: {lat: SFO.lat, lon: SFO.lon},
    destination: {lat: JFK.lat, lon: JFK.lon},
    takeoffAt: '2027-07-15T19:55:00Z',
    distanceKm: DISTANCE_KM,
    blockMinutes: 325,
    airborneMinutes: AIRBORNE_MINUTES,
    cruiseFl: 370,
    isCruiseFlEstimated: false,
    overall: 'moderate',
    overallMinutes: 16,
    headline: 'Smooth for most of the way',
    summary: 'Smooth for most of the way. Expect about 16 minutes of moderate bumps.',
    changeText: null,
    segments: [
      createSegment(0, 88, 'smooth'),
      createSegment(88, 104, 'moderate'),
      createSegment(104, AIRBORNE_MINUTES, 'smooth'),
    ],
    coverageGaps: [],
    profile: {
      atMin: [0, 20, 285, AIRBORNE_MINUTES],
      altitudeFt: [20, 37_000, 37_000, 20],
      terrainFt: [20, 6000, 1000, 20],
    },
    storms: [],
    isStormCoveragePartial: false,
    stormAdvisories: [],
    pilotReports: [],
    ...overrides,
  };
}

export function createForecastOverview(overrides = {}) {
  return {
    overall: 'moderate',
    overallMinutes: 16,
    bands: [
      {minutes: 88, intensity: 'smooth'},
      {minutes: 16, intensity: 'moderate'},
      {minutes: 201, intensity: 'smooth'},
    ],
    stormCount: 0,
    isSampleData: false,
    ...overrides,
  };
}
