import * as AIRPORTS from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';

export function createLegOption(overrides = {}) {
  const {
    airlineCode,
    number,
    airlineName,
    date,
    origin,
    destination,
    schedDep,
    schedArr,
    blockMinutes,
  } = createFlight();
  return {
    airlineCode,
    number,
    airlineName,
    date,
    origin,
    destination,
    schedDep,
    schedArr,
    blockMinutes,
    operatedBy: null,
    aircraftTypeName: 'Boeing 757-200',
    ...overrides,
  };
}

/** Answers `GET /airports` in a stub API. */
export function searchAirports({query: {text}}) {
  const airports = Object.values(AIRPORTS).filter(({iata, icao, city}) =>
    [iata, icao, city].includes(text),
  );
  return {airports};
}
