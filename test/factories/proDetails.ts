import {LAX} from 'test/factories/airports';
import {addCalendarDays, HOUR_MS} from 'utils/time';

const ARRIVAL_TIME = '2027-07-16T01:05:00Z';

export function createAircraft(overrides = {}) {
  return {
    typeCode: 'B752',
    typeName: 'Boeing 757-200',
    reg: 'N14118',
    firstFlightYear: 1997,
    livery: 'UA',
    ...overrides,
  };
}

/** At the arrival of the flight of `createFlight`. */
export function createAirportWeather(overrides = {}) {
  return {
    validAt: ARRIVAL_TIME,
    modelRunAt: '2027-07-15T06:00:00Z',
    isSampleData: false,
    condition: 'partlyCloudy',
    isDaytime: false,
    conditionText: 'Partly cloudy',
    description: 'A warm evening with a light breeze from the south.',
    temperatureC: 24,
    windKmh: 13,
    windFromDeg: 180,
    gustKmh: 21,
    visibilityKm: 24,
    precipitationMmPerHour: 0,
    ...overrides,
  };
}

/** One hour for each of `conditions`, from 2 h before the arrival. */
export function createHourlyWeather(conditions) {
  return conditions.map((condition, index) => {
    const validAt = new Date(Date.parse(ARRIVAL_TIME) + (index - 2) * HOUR_MS).toISOString();
    return createAirportWeather({condition, validAt, isDaytime: index < 2});
  });
}

export function createRecentArrivals(delaysMinutes) {
  return delaysMinutes.map((delayMinutes, index) => ({
    delayMinutes,
    departureDate: addCalendarDays('2027-07-05', index),
  }));
}

/** From Los Angeles to San Francisco, 41 of its 100 minutes along at `SAMPLE_TIME`. */
export function createInboundLeg(overrides = {}) {
  return {
    flightNumber: {airlineCode: 'UA', number: '522'},
    origin: LAX,
    status: 'airborne',
    departureAt: '2027-07-15T15:00:00Z',
    schedArr: '2027-07-15T16:40:00Z',
    arrivalAt: '2027-07-15T16:40:00Z',
    position: null,
    ...overrides,
  };
}

export function createTimelineEvent(overrides = {}) {
  return {
    id: 1,
    at: '2027-07-15T15:00:00Z',
    kind: 'gate',
    airportRole: 'departure',
    oldValue: 'B4',
    newValue: 'B9',
    ...overrides,
  };
}

export function createProDetail(overrides = {}) {
  return {
    events: [],
    inboundLeg: null,
    hourlyWeather: [],
    airportConditionNotes: [],
    recentArrivals: null,
    ...overrides,
  };
}
