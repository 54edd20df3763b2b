import {LAX} from 'test/factories/airports';
import {createFlight} from 'test/factories/flights';
import {createTimelineEvent} from 'test/factories/proDetails';
import {listTimelineEntries} from 'utils/status/timelineText';

const EARLIER_TIME = '2027-07-15T19:40:00+00:00';
const LATER_TIME = '2027-07-15T19:55:00+00:00';

test.each([
  ['gate', 'departure', null, 'B4', 'Gate B4 assigned: In San Francisco'],
  ['gate', 'departure', 'B4', 'B9', 'Gate changed to B9: Was B4'],
  ['terminal', 'arrival', '7', '8', 'Arrival terminal changed to 8: Was 7'],
  ['belt', 'arrival', null, '4', 'Baggage belt 4 assigned: In New York'],
  ['delay', 'departure', EARLIER_TIME, LATER_TIME, 'Leaving 15 min later: Now 12:55 PM'],
  ['delay', 'arrival', LATER_TIME, EARLIER_TIME, 'Arriving 15 min earlier: Now 3:40 PM'],
  ['cancel', null, 'scheduled', 'cancelled', 'Flight canceled: Your airline can help rebook'],
  ['board', null, 'scheduled', 'boarding', 'Boarding: Gate B4'],
  ['depart', null, 'boarding', 'departed', 'Left the gate: In San Francisco'],
  ['takeoff', null, 'departed', 'airborne', 'Took off: From San Francisco'],
  ['divert', 'arrival', 'JFK', '', 'Diverted to another airport: Instead of JFK'],
  ['land', null, 'airborne', 'landed', 'Landed: In New York'],
])('words a %s event for %s from %s to %s', (kind, airportRole, oldValue, newValue, expected) => {
  const event = createTimelineEvent({kind, airportRole, oldValue, newValue});
  const [{title, text}] = listTimelineEntries([event], createFlight());
  expect(`${title}: ${text}`).toBe(expected);
});

test('keeps the planned destination for events before a diversion', () => {
  const gateEvent = createTimelineEvent({airportRole: 'arrival', oldValue: null});
  const divertEvent = createTimelineEvent({kind: 'divert', oldValue: 'JFK', newValue: 'LAX'});
  expect(
    listTimelineEntries([gateEvent, divertEvent, gateEvent], createFlight({divertedTo: LAX})),
  ).toMatchObject([
    {text: 'In Los Angeles'},
    {title: 'Diverted to Los Angeles'},
    {text: 'In New York'},
  ]);
});
