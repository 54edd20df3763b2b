import {ERROR_TEXT} from 'content/errorText';
import fc from 'fast-check';
import {BOS, HND, JFK, LAX, LHR, SYD} from 'test/factories/airports';
import {getArrivalErrorText, resolveArrival} from 'utils/addFlight/manualArrival';
import {addCalendarDays} from 'utils/time';

function createInput(origin, destination, date, departureTime, arrivalTime = null) {
  return {origin, destination, date, departureTime, arrivalTime};
}

test('Tokyo to Los Angeles arrives on the previous date', () => {
  expect(resolveArrival(createInput(HND, LAX, '2027-01-15', '00:30', '17:30'), 625)).toEqual({
    date: '2027-01-14',
    time: '17:30',
    dayOffset: -1,
    blockMinutes: 600,
  });
});

test('Boston to London arrives on the next date', () => {
  expect(resolveArrival(createInput(BOS, LHR, '2027-07-24', '19:20', '06:50'), 400)).toEqual({
    date: '2027-07-25',
    time: '06:50',
    dayOffset: 1,
    blockMinutes: 390,
  });
});

test.each([
  ['2027-03-13', 270],
  ['2027-07-15', 330],
  ['2027-11-06', 390],
])('a night flight on %s lasts %i min by the UTC instants', (date, expectedMinutes) => {
  const arrival = resolveArrival(createInput(LAX, JFK, date, '22:00', '06:30'), 325);
  expect(arrival.blockMinutes).toBe(expectedMinutes);
});

test('there is no arrival without an expected block time', () => {
  expect(resolveArrival(createInput(BOS, LHR, '2027-07-24', '19:20'), undefined)).toBeNull();
});

test('a prefilled arrival keeps the expected block time, except in a repeated hour', () => {
  const airport = fc.constantFrom(BOS, HND, LAX, LHR, SYD);
  const input = fc.record({
    origin: airport,
    destination: airport,
    date: fc.nat(364).map(dayCount => addCalendarDays('2027-01-01', dayCount)),
    departureTime: fc.constantFrom('00:05', '08:30', '12:00', '23:55'),
    arrivalTime: fc.constant(null),
  });
  fc.assert(
    fc.property(input, fc.integer({min: 50, max: 1440}), (values, expectedMinutes) => {
      const {blockMinutes} = resolveArrival(values, expectedMinutes);
      expect([expectedMinutes, expectedMinutes - 60]).toContain(blockMinutes);
    }),
    {seed: 1},
  );
});

test.each([
  [0, ERROR_TEXT.arrivalBeforeDeparture],
  [1, undefined],
  [1440, undefined],
  [1441, ERROR_TEXT.blockTimeTooLong],
])('a block time of %i min has the error %s', (blockMinutes, expectedText) => {
  expect(getArrivalErrorText({blockMinutes})).toBe(expectedText);
});
