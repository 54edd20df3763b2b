import {SAMPLE_TIME} from 'dev/sampleLegs';
import {createAccount} from 'test/factories/accounts';
import {createDetailWithMessages} from 'test/factories/notifications';
import {listNotificationRows, summarizeUpcomingRows} from 'utils/notifications/notificationRows';

const TOGGLES = createAccount().notificationToggles;
const ALERTS_ONLY = {preflight: false, reminder: false, landed: false, alert: true};

function listRows({flight, time = SAMPLE_TIME, ...overrides} = {}) {
  return listNotificationRows({
    detail: createDetailWithMessages(flight),
    toggles: TOGGLES,
    isPro: false,
    shownIds: [],
    nowMs: Date.parse(time),
    ...overrides,
  });
}

test.each([
  [{}, 'upcoming upcoming upcoming locked'],
  [{isPro: true}, 'upcoming upcoming upcoming upcoming'],
  [{time: '2027-07-15T17:10:00Z'}, 'passed upcoming upcoming locked'],
  [{shownIds: ['flight-1:preflight']}, 'sent upcoming upcoming locked'],
  [{toggles: {...TOGGLES, reminder: false}}, 'upcoming off upcoming locked'],
  [{flight: {status: 'cancelled'}}, 'skipped skipped skipped skipped'],
  [{flight: {status: 'landed'}, time: '2027-07-16T01:10:00Z'}, 'passed passed passed passed'],
])('%j gives the statuses "%s"', (context, expected) => {
  expect(listRows(context).map(row => row.status)).toEqual(expected.split(' '));
});

test('a manual flight promises no alert, gate or belt', () => {
  expect(JSON.stringify(listRows({flight: {hasLiveStatus: false}}))).not.toMatch(
    /alert|gate|belt/i,
  );
});

test.each([
  [{time: '2027-07-15T18:00:00Z'}, 'One message for this flight, and nothing else.'],
  [{isPro: true}, 'Three messages for this flight, plus live alerts.'],
  [{isPro: true, toggles: ALERTS_ONLY}, 'Live alerts for this flight, and nothing else.'],
  [{toggles: ALERTS_ONLY}, null],
])('%j is summarized as %p', (context, expected) => {
  expect(summarizeUpcomingRows(listRows(context))).toBe(expected);
});
