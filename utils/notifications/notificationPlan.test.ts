import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createAccount} from 'test/factories/accounts';
import {createFlight} from 'test/factories/flights';
import {createMessage} from 'test/factories/notifications';
import {MAX_SCHEDULE_COUNT, reconcileNotifications} from 'utils/notifications/notificationPlan';
import {HOUR_MS} from 'utils/time';

const TOGGLES = createAccount().notificationToggles;
const FLIGHT = createFlight({notifyEnabled: true});
const PREFLIGHT = createMessage('preflight');
const PREFLIGHT_MS = Date.parse(PREFLIGHT.scheduledFor);
const SENT_PREFLIGHT = {...PREFLIGHT, state: 'sent'};
const DELAYED_PREFLIGHT = {...PREFLIGHT, scheduledFor: '2027-07-15T18:00:00Z'};
const SCHEDULED = {scheduledMessages: [PREFLIGHT], pendingIds: [PREFLIGHT.id]};
const FIRED = {scheduledMessages: [PREFLIGHT], nowMs: PREFLIGHT_MS};
const EMPTY_PLAN = {firedIds: [], cancelledIds: [], schedules: [], dueMessages: []};

function buildPlan(overrides) {
  return reconcileNotifications({
    nowMs: Date.parse(SAMPLE_TIME),
    hasPermission: true,
    toggles: TOGGLES,
    flights: [FLIGHT],
    plannedMessages: [PREFLIGHT],
    sentMessages: [],
    receivingSinceMs: Date.parse(SAMPLE_TIME),
    scheduledMessages: [],
    pendingIds: [],
    shownIds: [],
    ...overrides,
  });
}

test.each([
  ['is new', {}],
  ['has no cached detail', {...SCHEDULED, plannedMessages: []}],
  ['the OS has lost', {scheduledMessages: [PREFLIGHT]}],
])('schedules a future message that %s', (_, overrides) => {
  expect(buildPlan(overrides)).toEqual({...EMPTY_PLAN, schedules: [PREFLIGHT]});
});

test.each([
  ['the permission is revoked', {hasPermission: false}],
  ['its toggle is off', {toggles: {...TOGGLES, preflight: false}}],
  ['notifyEnabled is false', {flights: [createFlight()]}],
  ['the flight is deleted', {flights: []}],
  ['the flight is cancelled', {flights: [{...FLIGHT, status: 'cancelled'}]}],
  ['the departure has passed', {nowMs: Date.parse(FLIGHT.departureAt)}],
  ['it has been shown', {shownIds: [PREFLIGHT.id]}],
])('cancels a schedule and ignores the sent copy when %s', (_, overrides) => {
  const plan = buildPlan({...SCHEDULED, sentMessages: [SENT_PREFLIGHT], ...overrides});
  expect(plan).toEqual({...EMPTY_PLAN, cancelledIds: [PREFLIGHT.id]});
});

test.each([
  ['the server sends it', {sentMessages: [SENT_PREFLIGHT]}],
  ['a delay moves it', {plannedMessages: [DELAYED_PREFLIGHT]}],
])('does not repeat a fired schedule when %s', (_, overrides) => {
  expect(buildPlan({...FIRED, ...overrides})).toEqual({...EMPTY_PLAN, firedIds: [PREFLIGHT.id]});
});

test.each([
  ['the server sends it first', {sentMessages: [SENT_PREFLIGHT]}],
  ['the OS is late', {nowMs: PREFLIGHT_MS}],
  [
    'an earlier departure makes it due',
    {plannedMessages: [{...PREFLIGHT, state: 'skipped', scheduledFor: SAMPLE_TIME}]},
  ],
])('displays a scheduled message at once when %s', (_, overrides) => {
  expect(buildPlan({...SCHEDULED, ...overrides})).toMatchObject({
    ...EMPTY_PLAN,
    cancelledIds: [PREFLIGHT.id],
    dueMessages: [{id: PREFLIGHT.id}],
  });
});

test('skips a message whose time passed before it was scheduled', () => {
  expect(buildPlan({nowMs: PREFLIGHT_MS})).toEqual(EMPTY_PLAN);
});

test('does not replay a message that was sent before the sign-in', () => {
  const nowMs = PREFLIGHT_MS + 1;
  const plan = buildPlan({nowMs, receivingSinceMs: nowMs, sentMessages: [SENT_PREFLIGHT]});
  expect(plan).toEqual(EMPTY_PLAN);
});

test.each([
  [1.9, 1],
  [2, 0],
])('a pending welcome that is %d h old is displayed %d times', (ageHours, expectedCount) => {
  const welcome = createMessage('landed');
  const nowMs = Date.parse(welcome.scheduledFor) + ageHours * HOUR_MS;
  expect(buildPlan({nowMs, plannedMessages: [welcome]}).dueMessages).toHaveLength(expectedCount);
});

test('ignores an alert once its flight has left the list', () => {
  const nowMs = Date.parse(FLIGHT.listedUntil);
  expect(buildPlan({nowMs, sentMessages: [createMessage('alert')]})).toEqual(EMPTY_PLAN);
});

test('keeps the earliest schedules within the limit of iOS', () => {
  const messages = Array.from({length: 70}, (_, index) => ({
    ...PREFLIGHT,
    id: `message-${index}`,
    scheduledFor: new Date(PREFLIGHT_MS + index).toISOString(),
  }));
  const {schedules} = buildPlan({plannedMessages: [...messages].reverse()});
  expect(schedules).toEqual(messages.slice(0, MAX_SCHEDULE_COUNT));
});
