import {SAMPLE_DATE, SAMPLE_TIME} from 'dev/sampleLegs';
import {JFK, SFO} from 'test/factories/airports';
import {createForecast, createForecastOverview} from 'test/factories/forecasts';

/** UA 523 from San Francisco to New York, four hours after `SAMPLE_TIME`. */
export function createFlight(overrides = {}) {
  const {
    origin = SFO,
    destination = JFK,
    schedDep = '2027-07-15T19:40:00Z',
    schedArr = '2027-07-16T01:05:00Z',
  } = overrides;
  return {
    id: 'flight-1',
    airlineCode: 'UA',
    number: '523',
    airlineName: 'United Airlines',
    operatedBy: null,
    date: SAMPLE_DATE,
    originIcao: origin.icao,
    destIcao: destination.icao,
    origin,
    destination,
    divertedTo: null,
    hasLiveStatus: true,
    status: 'scheduled',
    schedDep,
    schedArr,
    estDep: null,
    estArr: null,
    actDep: null,
    actArr: null,
    departureAt: schedDep,
    arrivalAt: schedArr,
    takeoffAt: '2027-07-15T19:55:00Z',
    isTakeoffReported: false,
    gateDep: 'B4',
    gateArr: null,
    termDep: '3',
    termArr: '7',
    isGateDepChanged: false,
    baggageBelt: null,
    aircraftReg: null,
    cruiseFl: 370,
    isCruiseFlEstimated: false,
    distanceKm: 4152,
    blockMinutes: 325,
    listedUntil: '2027-07-17T01:05:00Z',
    logbookFrom: '2027-07-17T01:05:00Z',
    forecastState: 'ready',
    forecastAvailableAt: '2027-07-14T07:40:00Z',
    forecastOverview: createForecastOverview(),
    notifyEnabled: false,
    shareToken: null,
    lastRefreshedAt: SAMPLE_TIME,
    ...overrides,
  };
}

export function createFlightDetail(overrides = {}) {
  return {
    flight: createFlight(),
    forecast: createForecast(),
    aircraft: null,
    aircraftAgeYears: null,
    arrivalWeather: null,
    notifications: [],
    pro: null,
    ...overrides,
  };
}
