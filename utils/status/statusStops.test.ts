import {SAMPLE_TIME} from 'dev/sampleLegs';
import {BOS, HND, LAX} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {describeArrivalStop, describeDepartureStop} from 'utils/status/statusStops';

const {schedDep, schedArr} = createFlight();
const MORNING_MS = Date.parse(SAMPLE_TIME);
const NOON_MS = Date.parse('2027-07-15T19:00:00Z');
const AFTER_ARRIVAL_MS = Date.parse('2027-07-16T02:00:00Z');

describe('describeDepartureStop', () => {
  test('gives a delayed time with the scheduled one', () => {
    const estDep = '2027-07-15T19:55:00Z';
    expect(
      describeDepartureStop(createFlight({estDep, departureAt: estDep}), MORNING_MS),
    ).toMatchObject({
      time: '12:55 PM',
      timeKind: 'Estimated',
      scheduledTime: '12:40 PM',
      punctuality: {label: '15 min later'},
      date: undefined,
    });
  });

  test('dates both times when a delay passes midnight', () => {
    const estDep = '2027-07-16T08:00:00Z';
    expect(
      describeDepartureStop(createFlight({estDep, departureAt: estDep}), MORNING_MS),
    ).toMatchObject({date: 'Fri, Jul 16', scheduledTime: 'Thu, 12:40 PM'});
  });

  test.each([
    ['an early estimate', {estDep: schedDep}, MORNING_MS, 'Scheduled', undefined],
    ['an estimate near the departure', {estDep: schedDep}, NOON_MS, 'Estimated', 'On time'],
    ['an actual time', {status: 'landed', actDep: schedDep}, AFTER_ARRIVAL_MS, 'Actual', 'On time'],
    ['a manual flight', {hasLiveStatus: false}, NOON_MS, 'Scheduled', undefined],
  ])('labels %s that equals the schedule', (_, overrides, nowMs, timeKind, punctuality) => {
    const stop = describeDepartureStop(createFlight(overrides), nowMs);
    expect([stop.timeKind, stop.punctuality?.label]).toEqual([timeKind, punctuality]);
  });

  test('gives a canceled flight its date and no gate', () => {
    expect(describeDepartureStop(createFlight({status: 'cancelled'}), MORNING_MS)).toMatchObject({
      timeKind: 'Was scheduled',
      tiles: [{label: 'Thu', value: 'Jul 15'}],
    });
  });
});

describe('describeArrivalStop', () => {
  test('dates an arrival on the day before the departure', () => {
    const flight = createFlight({
      origin: HND,
      destination: LAX,
      schedDep: '2027-01-14T15:30:00Z',
      schedArr: '2027-01-15T01:30:00Z',
    });
    expect(describeArrivalStop(flight, Date.parse('2027-01-14T15:10:00Z'))).toMatchObject({
      time: '5:30 PM',
      date: 'Thu, Jan 14',
    });
  });

  test.each([
    ['is unconfirmed', {status: 'airborne', estArr: schedArr}],
    ['is at another airport', {status: 'landed', actArr: schedArr, divertedTo: BOS}],
    [
      'was marked later',
      {status: 'landed', actArr: schedArr, markedLandedAt: '2027-07-16T01:50:00Z'},
    ],
  ])('states no punctuality when the arrival %s', (_, overrides) => {
    expect(
      describeArrivalStop(createFlight(overrides), AFTER_ARRIVAL_MS).punctuality,
    ).toBeUndefined();
  });

  test('attributes an early mark to the user', () => {
    const at = '2027-07-16T00:50:00Z';
    const flight = createFlight({status: 'landed', actArr: at, arrivalAt: at, markedLandedAt: at});
    expect(describeArrivalStop(flight, AFTER_ARRIVAL_MS).timeKind).toBe('Marked by you');
  });

  test('has no time until the diversion airport is known', () => {
    expect(describeArrivalStop(createFlight({status: 'diverted'}), NOON_MS).time).toBe(
      'Not known yet',
    );
  });
});

test('a changed gate is not highlighted after the departure', () => {
  const flight = createFlight({status: 'departed', isGateDepChanged: true});
  const {tiles} = describeDepartureStop(flight, Date.parse(flight.departureAt));
  expect(tiles).toContainEqual({label: 'Gate', value: 'B4', isChanged: false});
});
