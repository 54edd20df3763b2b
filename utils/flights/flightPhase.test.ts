import {createFlight} from 'test/factories/flights';
import {getFlightPhase, getStatusChip} from 'utils/flights/flightPhase';
import {MINUTE_MS} from 'utils/time';

const DEPARTURE_MS = Date.parse(createFlight().departureAt);

function getTimeAfterDeparture(minutes) {
  return DEPARTURE_MS + minutes * MINUTE_MS;
}

test.each([
  ['scheduled', -181, 'upcoming'],
  ['scheduled', -180, 'departingSoon'],
  ['boarding', -30, 'boarding'],
  ['boarding', 15, 'departureUnconfirmed'],
  ['scheduled', 100, 'departureUnconfirmed'],
  ['departed', 5, 'departed'],
  ['airborne', 324, 'airborne'],
  ['diverted', 200, 'diverted'],
  ['airborne', 325, 'arrivalUnconfirmed'],
  ['scheduled', 400, 'arrivalUnconfirmed'],
  ['landed', 320, 'landed'],
  ['cancelled', 400, 'cancelled'],
])('status %s at %i min from departure is the phase %s', (status, minutes, expectedPhase) => {
  expect(getFlightPhase(createFlight({status}), getTimeAfterDeparture(minutes))).toBe(
    expectedPhase,
  );
});

describe('getStatusChip', () => {
  const nowMs = getTimeAfterDeparture(-240);

  test('a flight without a live estimate is not called on time', () => {
    expect(getStatusChip(createFlight({estDep: null}), nowMs).label).toBe('Scheduled');
  });

  test.each([
    [-1441, 'Scheduled'],
    [-1440, 'On time'],
  ])('at %i min, an estimate equal to the schedule reads %s', (minutes, expectedLabel) => {
    const flight = createFlight({estDep: createFlight().schedDep});
    expect(getStatusChip(flight, getTimeAfterDeparture(minutes)).label).toBe(expectedLabel);
  });

  test.each([
    [-10, {label: 'On time', tone: 'smooth'}],
    [4, {label: 'On time', tone: 'smooth'}],
    [5, {label: 'Delayed 5 min', tone: 'moderate'}],
    [85, {label: 'Delayed 1 h 25 min', tone: 'moderate'}],
  ])('an estimate %i min after the schedule gives %j', (delayMinutes, expectedChip) => {
    const estDep = new Date(getTimeAfterDeparture(delayMinutes)).toISOString();
    expect(getStatusChip(createFlight({estDep}), nowMs)).toEqual(expectedChip);
  });

  test.each([-600, -30, 100])('a manual flight has no live status at %i min', minutes => {
    const flight = createFlight({hasLiveStatus: false});
    expect(getStatusChip(flight, getTimeAfterDeparture(minutes)).label).toBe('No live status');
  });

  test('a manual flight past its arrival time is not called landed', () => {
    const flight = createFlight({hasLiveStatus: false});
    expect(getStatusChip(flight, getTimeAfterDeparture(400)).label).toBe(
      'Arrival not confirmed yet',
    );
  });
});
